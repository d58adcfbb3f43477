from unittest.mock import Mock

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from config.throttling import ClientRateThrottle

pytestmark = pytest.mark.django_db


@pytest.fixture
def set_rate(monkeypatch):
    return lambda scope, rate: monkeypatch.setitem(ClientRateThrottle.THROTTLE_RATES, scope, rate)


@pytest.fixture
def post_query(client):
    return lambda **options: client.post("/identify", {"query": "ardbeg"}, **options)


@pytest.fixture
def post_photo(client):
    return lambda: client.post("/identify", {"photo": SimpleUploadedFile("photo.jpg", b"text")})


def test_request_over_the_limit_is_refused_with_retry_after(set_rate, post_query):
    set_rate("search", "1/min")
    post_query()

    response = post_query()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= 60


def test_retry_after_is_sent_when_the_history_exceeds_the_limit(set_rate, post_query):
    for _ in range(3):
        post_query()
    set_rate("search", "1/min")

    assert post_query()["Retry-After"] == "60"


def test_scans_and_searches_have_separate_limits(set_rate, post_query, post_photo):
    set_rate("identify", "1/min")
    post_photo()

    assert (post_photo().status_code, post_query().status_code) == (429, 200)


def test_valuations_are_limited(set_rate, client):
    set_rate("valuation", "1/min")
    client.get("/valuation")

    assert client.get("/valuation").status_code == 429


def test_clients_have_separate_limits(set_rate, post_query):
    set_rate("search", "1/min")
    post_query(REMOTE_ADDR="192.0.2.1")

    assert post_query(REMOTE_ADDR="192.0.2.2").status_code == 200


def test_forwarded_header_does_not_evade_the_limit(set_rate, post_query):
    set_rate("search", "1/min")
    post_query(headers={"X-Forwarded-For": "192.0.2.1"})

    assert post_query(headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429


def test_behind_a_proxy_only_its_forwarded_address_counts(set_rate, post_query, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    set_rate("search", "1/min")
    headers = ["198.51.100.1, 192.0.2.1", "198.51.100.2, 192.0.2.1", "192.0.2.2"]

    responses = [post_query(headers={"X-Forwarded-For": header}) for header in headers]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_cache_key_depends_on_the_secret_key(rf, settings):
    first_key = ClientRateThrottle().get_cache_key(rf.get("/"), Mock())
    settings.SECRET_KEY = "another key"

    assert ClientRateThrottle().get_cache_key(rf.get("/"), Mock()) != first_key


def test_default_limit_allows_30_consecutive_scans(post_photo):
    assert 429 not in {post_photo().status_code for _ in range(30)}


def test_default_limit_allows_a_200_bottle_refresh(client):
    assert 429 not in {client.get("/valuation").status_code for _ in range(200)}
