import pytest

from config.cpu import count_available_cores


@pytest.fixture
def cpu_limit_path(tmp_path):
    return tmp_path / "cpu.max"


def test_container_quota_limits_the_core_count(cpu_limit_path):
    cpu_limit_path.write_text("50000 100000\n")

    assert count_available_cores(cpu_limit_path) == 1


@pytest.mark.parametrize("content", ["max 100000\n", "100000000 100000\n"])
def test_core_count_never_exceeds_the_machine(cpu_limit_path, content):
    expected_count = count_available_cores(cpu_limit_path)
    cpu_limit_path.write_text(content)

    assert count_available_cores(cpu_limit_path) == expected_count
