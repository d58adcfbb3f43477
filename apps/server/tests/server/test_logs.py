import socket

from django.db import connection

from tests.images import create_label_jpeg


def read_new_log(server, action):
    offset = len(server.log_path.read_text())
    action()
    return server.log_path.read_text()[offset:]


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
