import re
import shutil
import socket

import pytest
from django.db import connection

from benchmarks.server_process import run_server
from tests.images import create_label_jpeg

# Larger than the 2.5 MB that Django keeps in memory by default.
PHOTO_SIZE = 4_000_000
FILE_WRITE_PATTERN = re.compile(r"O_WRONLY|O_RDWR|O_CREAT|O_TMPFILE|\b(creat|mkdir|rename)\w*\(")
# gunicorn's heartbeat file is created before the worker is forked, and stays empty.
HEARTBEAT_FILE_PREFIX = "wgunicorn-"


def read_new_log(server, action):
    offset = len(server.log_path.read_text())
    action()
    return server.log_path.read_text()[offset:]


@pytest.mark.skipif(not shutil.which("strace"), reason="Needs strace.")
def test_server_writes_no_file_and_connects_only_to_postgresql(database_url, bottling, tmp_path):
    trace_path = tmp_path / "calls.log"
    strace = ["strace", "-f", "--seccomp-bpf", "-e", "trace=%file,connect,sendto", "-o", trace_path]
    environment = {"DATABASE_URL": database_url, "PYTHONDONTWRITEBYTECODE": "1"}

    with run_server(environment, strace) as server:
        response = server.post_photo(create_label_jpeg().ljust(PHOTO_SIZE, b"\0"))

    calls = trace_path.read_text().splitlines()
    worker_start = next(index for index, call in enumerate(calls) if HEARTBEAT_FILE_PREFIX in call)
    writes = [call for call in calls[worker_start + 1 :] if FILE_WRITE_PATTERN.search(call)]
    # libc asks the name service cache, through a local socket, for the user's name.
    destinations = [call for call in calls if "sa_family" in call and "/nscd/" not in call]
    port = connection.settings_dict["PORT"] or 5432
    assert response.json()["matches"][0]["catalogId"] == bottling.id
    assert writes == []
    assert destinations
    assert [call for call in destinations if not re.search(rf"(PGSQL\.|htons\(){port}", call)] == []


def test_requests_leave_no_log_entry(server, bottling):
    def send_requests():
        server.post_photo(create_label_jpeg())
        server.post_photo(b"plain text")
        server.post_query("ardbeg")
        server.get_valuation(bottling.id)
        server.get_valuation("unknown")
        server.send_request("GET", "/ardbeg")

    assert read_new_log(server, send_requests) == ""


def test_invalid_request_is_logged_without_its_address_or_url(server):
    def send_invalid_request():
        with socket.create_connection(server.address, timeout=10) as client:
            client.sendall(b"GET /valuation?catalogId=ardbeg\r\n\r\n")
            client.recv(1024)

    assert read_new_log(server, send_invalid_request).endswith("gunicorn.error: Invalid request\n")


def test_unexpected_error_is_logged_without_request_data(server, bottling):
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE pricing_exchangerate RENAME TO renamed")
        try:
            log = read_new_log(server, lambda: server.get_valuation(bottling.id))
        finally:
            cursor.execute("ALTER TABLE renamed RENAME TO pricing_exchangerate")

    assert "django.db.utils.ProgrammingError" in log
    assert bottling.id not in log
    assert "127.0.0.1" not in log
