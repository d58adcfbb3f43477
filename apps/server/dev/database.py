from typing import Any

import psycopg
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"


def create_database_if_missing(connection_parameters: dict[str, Any]) -> bool:
    """Return whether the database was created. Raise psycopg.Error if it cannot be reached."""
    try:
        psycopg.connect(**connection_parameters).close()
    except psycopg.errors.ConnectionTimeout:
        raise
    except psycopg.OperationalError:
        # libpq gives a failed connection no error code, so ask whether the database exists.
        name = connection_parameters["dbname"]
        maintenance_parameters = {**connection_parameters, "dbname": MAINTENANCE_DATABASE}
        with psycopg.connect(**maintenance_parameters, autocommit=True) as connection:
            if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                raise
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        return True
    return False
