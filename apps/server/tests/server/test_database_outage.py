from django.db import connection

from benchmarks.server_process import run_server


def terminate_other_database_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )
        return cursor.rowcount


def test_dropped_database_connections_cause_no_error(server, bottling):
    server.get_valuation(bottling.id)

    assert terminate_other_database_connections() > 0
    assert {server.get_valuation(bottling.id).status_code for _ in range(20)} == {200}


def test_server_starts_and_answers_503_without_its_database(tmp_path):
    with run_server({"DATABASE_URL": f"postgres:///dramworth?host={tmp_path}"}) as server:
        responses = [server.get_valuation("ardbeg"), server.post_query("ardbeg")]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "database_unavailable")
    }
