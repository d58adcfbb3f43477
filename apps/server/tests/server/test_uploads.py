import socket
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
from PIL import Image

from identification.ocr_worker import SCAN_SLOT_COUNT
from tests.images import create_label_jpeg, encode_image

MEGABYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
PARTIAL_UPLOAD = (
    b"POST /identify HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 100000\r\n"
    b"Content-Type: multipart/form-data; boundary=x\r\n\r\n--x\r\n"
)


def get_error(response):
    return response.status_code, response.json()["code"]


def start_stalled_upload(server):
    connection = socket.create_connection(server.address, timeout=30)
    connection.sendall(PARTIAL_UPLOAD)
    return connection


def test_photo_just_under_the_size_limit_is_identified(server, bottling):
    response = server.post_photo(create_label_jpeg().ljust(5 * MEGABYTE - 1000, b"\0"))

    assert response.json()["matches"][0]["catalogId"] == bottling.id


@pytest.mark.parametrize("size", [5 * MEGABYTE + 1, 40 * MEGABYTE])
def test_oversized_upload_receives_its_413(server, size):
    assert get_error(server.post_photo(bytes(size))) == (413, "upload_too_large")


def test_chunked_upload_receives_its_411(server):
    chunks = (bytes(MEGABYTE) for _ in range(8))

    response = server.send_request("POST", "/identify", data=chunks, headers=MULTIPART_HEADERS)

    assert get_error(response) == (411, "length_required")


@pytest.mark.parametrize("parameter", ["a*=unknown''%41", "a*0=x; a*=y", "charset=hex"])
def test_malformed_content_type_is_a_json_400(server, parameter):
    headers = {"Content-Type": f"multipart/form-data; boundary=x; {parameter}"}

    response = server.send_request("POST", "/identify?a=b", data=b"--x--", headers=headers)

    assert get_error(response) == (400, "invalid_content_type")


@pytest.mark.parametrize("parameter", ["a*=unknown''%41", "a*0=x; a*=y", "filename*=hex''41"])
def test_malformed_part_header_is_a_400(server, parameter):
    body = f"--x\r\nContent-Disposition: form-data; name=photo; {parameter}\r\n\r\nx\r\n--x--\r\n"

    response = server.send_request("POST", "/identify", data=body, headers=MULTIPART_HEADERS)

    assert response.status_code == 400


def test_stalled_uploads_do_not_block_other_requests(server, bottling):
    with ExitStack() as stack:
        for _ in range(SCAN_SLOT_COUNT):
            stack.enter_context(start_stalled_upload(server))

        assert server.post_photo(create_label_jpeg()).status_code == 200
        assert server.get_valuation(bottling.id).status_code == 200


def test_stalled_upload_times_out(server):
    with start_stalled_upload(server) as connection:
        assert connection.recv(1024).startswith(b"HTTP/1.1 408")


def test_burst_of_scans_is_answered_or_refused_while_valuations_continue(server, bottling):
    jpeg = create_label_jpeg()
    with ThreadPoolExecutor(5 * SCAN_SLOT_COUNT) as executor:
        scans = executor.map(server.post_photo, [jpeg] * 5 * SCAN_SLOT_COUNT)
        valuation = server.get_valuation(bottling.id)

    assert {response.status_code for response in scans} == {200, 429}
    assert valuation.status_code == 200
    assert server.post_photo(jpeg).status_code == 200


@pytest.mark.skipif(sys.platform != "linux", reason="Reads memory use from /proc.")
@pytest.mark.parametrize("size", [(5000, 5000), (32, 2048), (2048, 32)])
def test_extreme_image_keeps_the_worker_under_1_gb(server, size):
    jpeg = encode_image(Image.new("CMYK", size), progressive=True)

    assert server.post_photo(jpeg).status_code == 200
    assert max(server.read_worker_memory_mb("VmHWM")) < 1000
