from config.settings.base import *  # noqa: F403
from config.settings.base import build_database_settings, env

SECRET_KEY = "test"  # noqa: S105
DATABASES = build_database_settings(env.str("DATABASE_URL", "postgres:///dramworth"))
