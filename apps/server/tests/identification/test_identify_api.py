from contextlib import ExitStack

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from identification.ocr_worker import SCAN_SLOT_COUNT
from identification.services import get_ocr_worker
from tests.factories import create_bottling
from tests.images import create_label_jpeg, encode_image

pytestmark = pytest.mark.django_db


def create_upload(content):
    return SimpleUploadedFile("photo.jpg", content, "image/jpeg")


@pytest.fixture
def post_photo(client):
    return lambda content: client.post("/identify", {"photo": create_upload(content)})


@pytest.fixture
def bottling():
    create_bottling("Ardbeg", expression="Uigeadail")
    create_bottling("Talisker", age_years=10)
    return create_bottling("Ardbeg", age_years=10)


@pytest.fixture
def full_scan_slots():
    with ExitStack() as stack:
        for _ in range(SCAN_SLOT_COUNT):
            stack.enter_context(get_ocr_worker().reserve_slot())
        yield


def test_photo_returns_the_bottling_on_its_label(post_photo, bottling):
    match = post_photo(create_label_jpeg()).json()["matches"][0]

    assert (match["distillery"], match["ageYears"]) == ("Ardbeg", 10)
    assert match["catalogId"] == bottling.id


def test_photo_without_text_returns_no_matches(post_photo, bottling):
    response = post_photo(encode_image(Image.new("RGB", (300, 400), "navy")))

    assert response.json() == {"matches": []}


def test_query_returns_the_named_bottling(client, bottling):
    response = client.post("/identify", {"query": "ardbeg 10"})

    assert response.json()["matches"][0]["catalogId"] == bottling.id


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty"),
        (b"plain text", "photo_not_jpeg"),
        (create_label_jpeg()[:2000], "photo_corrupt"),
        (encode_image(Image.new("L", (30, 1024))), "photo_too_narrow"),
    ],
    ids=["empty", "text", "truncated", "narrow"],
)
def test_bad_photo_is_refused_with_its_cause(post_photo, content, expected_code):
    response = post_photo(content)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert response.json()["detail"].startswith("photo: ")


@pytest.mark.parametrize("fields", [{}, {"query": ""}, {"image": "x"}])
def test_request_needs_a_photo_or_a_query(client, fields):
    response = client.post("/identify", fields)

    assert response.status_code == 400
    assert response.json() == {"code": "required", "detail": "Send either photo or query."}


def test_photo_and_query_together_are_refused(client):
    response = client.post("/identify", {"query": "x", "photo": create_upload(b"x")})

    assert response.json()["detail"] == "Send either photo or query, not both."


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [("x" * 201, "max_length"), ("a\x00b", "null_characters_not_allowed")],
    ids=["long", "NUL"],
)
def test_bad_query_is_refused(client, query, expected_code):
    response = client.post("/identify", {"query": query})

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_json_body_is_refused(client):
    response = client.post("/identify", {"query": "ardbeg"}, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


def test_scan_is_refused_while_all_slots_are_in_use(post_photo, full_scan_slots):
    response = post_photo(create_label_jpeg())

    assert (response.status_code, response.json()["code"]) == (429, "server_busy")
    assert response["Retry-After"] == "3"


def test_query_needs_no_scan_slot(client, bottling, full_scan_slots):
    assert client.post("/identify", {"query": "ardbeg"}).status_code == 200


def test_refused_photo_releases_its_slot(post_photo):
    status_codes = {post_photo(b"plain text").status_code for _ in range(SCAN_SLOT_COUNT + 1)}

    assert status_codes == {400}
