import logging
import time
from collections.abc import Sequence

from django.db import DatabaseError, connection

from identification.matching import Match, load_index, match_label
from identification.ocr_worker import OcrBusyError, OcrWorker
from identification.photo import decode_photo
from identification.text_line import TextLine

# No OCR pass starts after this time, so that an overloaded server still answers within
# the app's 20 s timeout.
SCAN_DEADLINE_SECONDS = 10

logger = logging.getLogger(__name__)

_ocr_worker: OcrWorker | None = None


def get_ocr_worker(thread_count: int = 1) -> OcrWorker:
    """Return the process's OCR worker. The first call loads the models with `thread_count`."""
    global _ocr_worker
    if _ocr_worker is None:
        _ocr_worker = OcrWorker(thread_count)
    return _ocr_worker


def prepare_worker(ocr_thread_count: int) -> None:
    """Load the models and the catalog index, so that the first request does not wait for them."""
    get_ocr_worker(ocr_thread_count)
    try:
        load_index()
    except DatabaseError:
        logger.exception("The catalog index did not load; the next request loads it")
    finally:
        # Requests run on other threads, so nothing would use or close this connection.
        connection.close()


def identify_photo(jpeg: bytes) -> Sequence[Match]:
    """Read the label in passes of rising cost until the matches are decisive."""
    ocr_worker = get_ocr_worker()
    deadline = time.monotonic() + SCAN_DEADLINE_SECONDS
    matches: Sequence[Match] | None = None

    def read_next_pass() -> list[TextLine] | None:
        # Checked on the OCR thread, so that the time spent in its queue counts.
        return next(passes, None) if time.monotonic() < deadline else None

    with ocr_worker.reserve_slot():
        photo = ocr_worker.run_task(lambda: decode_photo(jpeg))
        passes = ocr_worker.label_reader.read_passes(photo)
        while (lines := ocr_worker.run_task(read_next_pass)) is not None:
            # Matching stays on the request thread, whose database connection Django manages.
            label_matches = match_label(lines)
            matches = label_matches.matches
            if label_matches.is_decisive:
                break
    if matches is None:
        raise OcrBusyError(f"The scan did not start within {SCAN_DEADLINE_SECONDS} seconds.")
    return matches
