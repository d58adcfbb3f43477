"""Settings shared by every environment."""

from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "catalog", "identification", "pricing"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "config.middleware.RequestBodyMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# Django's default handlers would write a large photo to a temporary file.
FILE_UPLOAD_HANDLERS = ["django.core.files.uploadhandler.MemoryFileUploadHandler"]
FILE_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["config.throttling.ClientRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "identify": env.str("IDENTIFY_RATE_LIMIT", "60/min"),
        "search": env.str("SEARCH_RATE_LIMIT", "240/min"),
        "valuation": env.str("VALUATION_RATE_LIMIT", "600/min"),
    },
    "EXCEPTION_HANDLER": "config.errors.handle_api_exception",
    # With DRF's default of None, a client evades its limit by varying X-Forwarded-For.
    "NUM_PROXIES": env.int("NUM_PROXIES", 0),
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Dramworth API",
    "DESCRIPTION": "Identifies a whisky bottle and returns its market prices.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"gunicorn_request": {"()": "config.log_redaction.GunicornRequestFilter"}},
    "formatters": {
        "redacting": {
            "class": "config.log_redaction.RedactingFormatter",
            "format": "[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        # At WARNING, Django logs the path of every 4xx response.
        "django": {"handlers": [], "level": "ERROR"},
        "gunicorn.error": {"handlers": [], "filters": ["gunicorn_request"], "propagate": True},
    },
}


def build_database_settings(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    options = {"connect_timeout": 3, **database.get("OPTIONS", {})}
    return {
        "default": {**database, "CONN_MAX_AGE": 60, "CONN_HEALTH_CHECKS": True, "OPTIONS": options}
    }


def build_cache_settings(cache_url: str) -> dict[str, Any]:
    if not cache_url:
        backend = "django.core.cache.backends.locmem.LocMemCache"
        return {"default": {"BACKEND": backend, "OPTIONS": {"MAX_ENTRIES": 10_000}}}
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": cache_url,
            # Every request waits for these timeouts while Redis does not answer.
            "OPTIONS": {"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
        }
    }


CACHES = build_cache_settings(env.str("CACHE_URL", ""))
