"""Development settings: a local database, sample data commands, and any host name."""

from config.settings import base
from config.settings.base import *  # noqa: F403

SECRET_KEY = "development"  # noqa: S105
ALLOWED_HOSTS = ["*"]
DATABASES = base.build_database_settings(base.env.str("DATABASE_URL", "postgres:///dramworth"))
INSTALLED_APPS = [*base.INSTALLED_APPS, "dev"]
