from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.test import Client

from identification import views


@pytest.fixture
def post_failing_query(monkeypatch):
    def post_query(exception):
        monkeypatch.setattr(views, "search_bottlings", Mock(side_effect=exception))
        return Client(raise_request_exception=False).post("/identify", {"query": "ardbeg"})

    return post_query


def get_error(response):
    assert set(response.json()) == {"code", "detail"}
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/", "/identify/", "/admin/"])
def test_unknown_route_is_a_json_404(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_disallowed_host_is_a_json_400(client):
    assert get_error(client.get("/valuation", headers={"Host": "other.test"})) == (
        400,
        "bad_request",
    )


def test_wrong_method_is_a_json_405(client):
    assert get_error(client.get("/identify")) == (405, "method_not_allowed")


@pytest.mark.django_db
def test_format_parameter_is_ignored(client):
    assert client.post("/identify?format=xml", {"query": "ardbeg"}).status_code == 200


def test_validation_error_names_each_field(client):
    detail = client.get("/valuation").json()["detail"]

    assert detail == "catalogId: This field is required. currency: This field is required."


def test_nul_in_a_parameter_does_not_reach_the_database(client):
    assert client.get("/valuation", {"catalogId": "a\x00", "currency": "EUR"}).status_code == 400


def test_unreachable_database_is_a_503(post_failing_query):
    assert get_error(post_failing_query(OperationalError())) == (503, "database_unavailable")


def test_unexpected_exception_is_a_json_500(post_failing_query):
    assert get_error(post_failing_query(KeyError())) == (500, "server_error")
