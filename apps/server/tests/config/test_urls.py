import pytest


@pytest.mark.django_db
def test_matches_are_not_cacheable(client):
    assert "no-store" in client.post("/identify", {"query": "ardbeg"})["Cache-Control"]


def test_valuations_are_not_cacheable(client):
    assert "no-store" in client.get("/valuation")["Cache-Control"]
