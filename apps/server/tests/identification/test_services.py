import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from identification import services
from identification.matching import LabelMatches
from tests.images import create_label_jpeg


@pytest.fixture
def match_label(monkeypatch):
    mock = Mock(return_value=LabelMatches([], is_decisive=False))
    monkeypatch.setattr(services, "match_label", mock)
    return mock


def test_reading_stops_at_the_first_decisive_pass(match_label):
    match_label.side_effect = [LabelMatches(["first"], False), LabelMatches(["second"], True)]

    assert services.identify_photo(create_label_jpeg()) == ["second"]


def test_no_pass_starts_after_the_deadline(match_label, monkeypatch):
    monkeypatch.setattr(services, "REFINEMENT_DEADLINE_SECONDS", 0)

    services.identify_photo(create_label_jpeg())

    assert match_label.call_count == 1


def test_all_requests_share_one_ocr_thread():
    def get_ocr_thread_id(_):
        return services.get_ocr_worker().run_task(threading.get_ident)

    services.get_ocr_worker()
    with ThreadPoolExecutor(4) as executor:
        assert len(set(executor.map(get_ocr_thread_id, range(20)))) == 1
