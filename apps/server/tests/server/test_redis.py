import shutil
import signal
import socket
import subprocess

import pytest

from benchmarks.server_process import run_server

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="Needs redis-server.")


@pytest.fixture(scope="module")
def redis_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture(scope="module")
def replicas(database_url, redis_port):
    environment = {
        "DATABASE_URL": database_url,
        "CACHE_URL": f"redis://127.0.0.1:{redis_port}",
        "SEARCH_RATE_LIMIT": "1/min",
    }
    with run_server(environment) as first, run_server(environment) as second:
        yield first, second


@pytest.fixture
def redis_process(redis_port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        assert any("Ready to accept connections" in line for line in process.stdout)
        yield process
        process.kill()


def test_replicas_share_one_rate_limit(replicas, redis_process):
    assert [replica.post_query("ardbeg").status_code for replica in replicas] == [200, 429]


def test_requests_are_served_after_redis_stops(replicas, redis_process):
    replicas[0].post_query("ardbeg")
    redis_process.kill()
    redis_process.wait()

    assert replicas[0].post_query("ardbeg").status_code == 200


def test_requests_are_served_while_redis_does_not_answer(replicas, redis_process):
    replicas[0].post_query("ardbeg")
    redis_process.send_signal(signal.SIGSTOP)

    assert replicas[0].post_query("ardbeg").status_code == 200
