"""gunicorn reads this file from the working directory. Command-line options override it."""

import gc
import os
import socket
import struct
from typing import Any

from config.cpu import count_available_cores

# Each request thread can hold a database connection: 4 workers stay within PostgreSQL's default
# of 100 connections.
MAX_DEFAULT_WORKER_COUNT = 4
RECEIVE_TIMEOUT_SECONDS = 10

# NumPy's BLAS would start a thread per core in every worker; the OCR models need those cores.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")

wsgi_app = "config.wsgi"
worker_class = "gthread"
workers = int(
    os.environ.get("WEB_CONCURRENCY") or min(count_available_cores(), MAX_DEFAULT_WORKER_COUNT)
)
# Twice the scan slots, so that searches and valuations have threads during a burst of scans.
threads = 16
# Android reuses a connection that was idle for up to 10 s without checking that it is still open.
keepalive = 30
# Covers a worker's start, which loads the models and the catalog index.
timeout = 120
control_socket_disable = True


def post_fork(server: Any, worker: Any) -> None:
    """Free the thread of a stalled request, which gunicorn's `timeout` does not cover."""
    timeval = struct.pack("ll", RECEIVE_TIMEOUT_SECONDS, 0)
    for listener in worker.sockets:
        # Accepted connections inherit the option.
        listener.setsockopt(socket.SOL_SOCKET, socket.SO_RCVTIMEO, timeval)


def post_worker_init(worker: Any) -> None:
    """Load the models after the fork: ONNX Runtime's thread pool does not survive one."""
    from identification.services import prepare_worker

    prepare_worker(ocr_thread_count=max(1, count_available_cores() // worker.cfg.workers))
    # A full collection would walk the whole catalog index during some request.
    gc.collect()
    gc.freeze()
