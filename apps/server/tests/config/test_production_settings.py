import os
import secrets
import subprocess
import sys

import pytest

ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres:///dramworth",
}


@pytest.fixture
def run_deploy_check(settings):
    return lambda environment: subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deploy_check(run_deploy_check):
    result = run_deploy_check(ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL"])
def test_production_has_no_default_for(run_deploy_check, name):
    result = run_deploy_check({key: value for key, value in ENVIRONMENT.items() if key != name})

    assert f"Set the {name} environment variable" in result.stderr


def test_database_connection_attempts_time_out(settings):
    assert settings.DATABASES["default"]["OPTIONS"]["connect_timeout"] == 3
