import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from identification import services
from identification.matching import LabelMatches
from identification.ocr_worker import OcrBusyError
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
    def read_clock():
        return match_label.call_count * services.SCAN_DEADLINE_SECONDS

    monkeypatch.setattr(services, "time", Mock(monotonic=read_clock))

    services.identify_photo(create_label_jpeg())

    assert match_label.call_count == 1


def test_scan_that_waits_past_the_deadline_is_refused(monkeypatch):
    monkeypatch.setattr(services, "SCAN_DEADLINE_SECONDS", 0)

    with pytest.raises(OcrBusyError):
        services.identify_photo(create_label_jpeg())


def test_all_requests_share_one_ocr_thread():
    def get_ocr_thread_id(_):
        return services.get_ocr_worker().run_task(threading.get_ident)

    services.get_ocr_worker()
    with ThreadPoolExecutor(4) as executor:
        assert len(set(executor.map(get_ocr_thread_id, range(20)))) == 1
