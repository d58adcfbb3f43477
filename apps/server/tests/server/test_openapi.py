import schemathesis
from django.conf import settings as django_settings
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.images import create_label_jpeg

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
# The coverage phase runs the same cases on every run; fuzzing is derandomized below.
schema.config.phases.coverage.unexpected_methods = set()


@schema.parametrize()
@settings(
    max_examples=100,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_requests_get_documented_responses(case, server):
    case.call_and_validate(base_url=server.url, checks=CHECKS)


def test_match_conforms_to_the_schema(server):
    response = server.post_photo(create_label_jpeg())

    assert response.json()["matches"]
    schema["/identify"]["POST"].validate_response(response)


def test_valuation_conforms_to_the_schema(server, bottling):
    response = server.get_valuation(bottling.id)

    assert response.json()["sales"]
    schema["/valuation"]["GET"].validate_response(response)


def test_photo_is_typed_as_a_file():
    request_schema = schema.raw_schema["components"]["schemas"]["IdentifyRequest"]

    assert request_schema["properties"]["photo"]["format"] == "binary"
