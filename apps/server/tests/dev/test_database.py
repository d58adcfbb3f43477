import os
import subprocess
import sys

import psycopg
import pytest
from django.conf import settings
from django.db import connection
from psycopg import sql

from dev.database import create_database_if_missing


@pytest.fixture
def missing_database_parameters(db):
    parameters = connection.get_connection_params()
    name = f"{parameters['dbname']}_missing"
    yield {**parameters, "dbname": name}
    with psycopg.connect(**parameters, autocommit=True) as cleanup_connection:
        cleanup_connection.execute(
            sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name))
        )


def test_missing_database_is_created_once(missing_database_parameters):
    assert create_database_if_missing(missing_database_parameters)
    assert not create_database_if_missing(missing_database_parameters)


def test_unreachable_server_gives_one_line_naming_database_url(tmp_path):
    process = subprocess.run(
        [sys.executable, "manage.py", "prepare_database", "--settings=dev.settings"],
        cwd=settings.BASE_DIR,
        env={**os.environ, "DATABASE_URL": f"postgres:///dramworth?host={tmp_path}"},
        capture_output=True,
        text=True,
    )

    (line,) = process.stderr.splitlines()
    assert "DATABASE_URL" in line
    assert process.returncode == 1
