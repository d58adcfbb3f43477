from config.settings.base import *  # noqa: F403
from config.settings.base import build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_database_settings(env.str("DATABASE_URL"))
