"""Runs a process's image work on one thread, behind a bounded queue."""

import threading
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar

from identification.ocr.label_reader import LabelReader

SCAN_SLOT_COUNT = 8

Result = TypeVar("Result")


class OcrBusyError(Exception):
    pass


class OcrWorker:
    """Memory that a thread frees stays in its own malloc arena, so OCR gets a dedicated thread."""

    def __init__(self, thread_count: int) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="ocr")
        self._scan_slots = threading.Semaphore(SCAN_SLOT_COUNT)
        self.label_reader = self.run_task(lambda: LabelReader(thread_count))

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        if not self._scan_slots.acquire(blocking=False):
            raise OcrBusyError(f"All {SCAN_SLOT_COUNT} scan slots are in use.")
        try:
            yield
        finally:
            self._scan_slots.release()

    def run_task(self, task: Callable[[], Result]) -> Result:
        return self._executor.submit(task).result()
