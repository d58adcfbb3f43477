from config.settings.base import *  # noqa: F403
from config.settings.base import build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_database_settings(env.str("DATABASE_URL"))

SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SILENCED_SYSTEM_CHECKS = [
    # CSRF middleware: the API has no cookies or credentials that a forged request could use.
    "security.W003",
    # HTTPS redirect: the proxy terminates TLS, and a redirect cannot protect a photo already sent.
    "security.W008",
]
