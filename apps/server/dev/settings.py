"""Development settings: a local database, sample data commands, and any host name."""

from config.settings import base
from config.settings.base import *  # noqa: F403

SECRET_KEY = "development"  # noqa: S105
ALLOWED_HOSTS = ["*"]
DATABASES = base.build_database_settings(base.env.str("DATABASE_URL", "postgres:///dramworth"))
INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders", "dev"]

# The app's browser preview runs on another origin; a phone sends no Origin header.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]
