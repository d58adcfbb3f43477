import math
import os
import sys
from pathlib import Path

CGROUP_CPU_LIMIT_PATH = Path("/sys/fs/cgroup/cpu.max")


def count_available_cores(cpu_limit_path: Path = CGROUP_CPU_LIMIT_PATH) -> int:
    """Return the cores this process may use; in a container, `os.cpu_count` gives the host's."""
    if sys.platform == "linux":
        core_count = len(os.sched_getaffinity(0))
    else:
        core_count = os.cpu_count() or 1
    if not cpu_limit_path.exists():
        return core_count
    quota, period = cpu_limit_path.read_text().split()
    return core_count if quota == "max" else min(core_count, math.ceil(int(quota) / int(period)))
