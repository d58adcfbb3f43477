from dev import settings as dev_settings


def request_from_browser(client):
    return client.get("/valuation", headers={"Origin": "http://localhost:8081"})


def test_browser_preview_may_read_responses_and_retry_after(client, settings):
    for name in ("MIDDLEWARE", "CORS_ALLOW_ALL_ORIGINS", "CORS_EXPOSE_HEADERS"):
        setattr(settings, name, getattr(dev_settings, name))

    response = request_from_browser(client)

    assert response["Access-Control-Allow-Origin"] == "*"
    assert response["Access-Control-Expose-Headers"] == "Retry-After"


def test_shared_settings_allow_no_cross_origin_requests(client):
    assert "Access-Control-Allow-Origin" not in request_from_browser(client)
