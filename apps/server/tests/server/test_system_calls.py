import re
import shutil

import pytest
from django.db import connection

from benchmarks.server_process import run_server
from tests.images import create_label_jpeg

pytestmark = pytest.mark.skipif(not shutil.which("strace"), reason="Needs strace.")

# Larger than the 2.5 MB that Django keeps in memory by default.
PHOTO_SIZE = 4_000_000
FILE_WRITE_PATTERN = re.compile(r"O_WRONLY|O_RDWR|O_CREAT|O_TMPFILE|\b(creat|mkdir|rename)\w*\(")
# gunicorn's heartbeat file is created before the worker is forked, and stays empty.
HEARTBEAT_FILE_PREFIX = "wgunicorn-"


@pytest.fixture(scope="module")
def system_calls(database_url, tmp_path_factory):
    """Trace a server from its start, through one scan, to its exit."""
    trace_path = tmp_path_factory.mktemp("trace") / "calls.log"
    expression = "trace=%file,accept4,connect,sendto,sendmsg"
    strace = ["strace", "-f", "--seccomp-bpf", "-e", expression, "-o", trace_path]
    environment = {"DATABASE_URL": database_url, "PYTHONDONTWRITEBYTECODE": "1"}
    with run_server(environment, strace) as server:
        server.post_photo(create_label_jpeg().ljust(PHOTO_SIZE, b"\0")).raise_for_status()
    return trace_path.read_text().splitlines()


def find_indexes(calls, pattern):
    return [index for index, call in enumerate(calls) if re.search(pattern, call)]


def test_worker_writes_no_file(system_calls):
    worker_calls = system_calls[find_indexes(system_calls, HEARTBEAT_FILE_PREFIX)[0] + 1 :]

    assert [call for call in worker_calls if FILE_WRITE_PATTERN.search(call)] == []


def test_server_connects_only_to_postgresql(system_calls):
    # libc asks the name service cache, through a local socket, for the user's name.
    calls = [call for call in system_calls if "accept4" not in call and "/nscd/" not in call]
    port = connection.settings_dict["PORT"] or 5432
    destinations = [call for call in calls if "sa_family" in call]

    assert destinations
    assert [call for call in destinations if not re.search(rf"(PGSQL\.|htons\(){port}", call)] == []


def test_both_models_load_once_before_the_first_request(system_calls):
    load_indexes = find_indexes(system_calls, r"openat\(.*\.onnx")

    assert len(load_indexes) == 2
    assert load_indexes[-1] < find_indexes(system_calls, "accept4")[0]
