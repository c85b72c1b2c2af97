import os
import time
from functools import partial

import pytest
from anyio import BrokenWorkerProcess, CapacityLimiter

from lotwerk import workers
from lotwerk.workers import WorkerError, run_in_worker

LONG_JOB_SECONDS = 10


@pytest.fixture
def execute_job(anonymous_client):
    limiter = CapacityLimiter(1)
    return lambda job: anonymous_client.portal.call(partial(run_in_worker, job, limiter=limiter))


def test_worker_process_is_killed_at_the_timeout(execute_job, monkeypatch):
    process_id = execute_job(os.getpid)
    monkeypatch.setattr(workers, "JOB_TIMEOUT_SECONDS", 0.1)

    with pytest.raises(WorkerError):
        execute_job(partial(time.sleep, LONG_JOB_SECONDS))

    with pytest.raises(ProcessLookupError):
        os.kill(process_id, 0)


def test_crashed_worker_process_is_replaced(execute_job):
    with pytest.raises(BrokenWorkerProcess):
        execute_job(partial(os._exit, 1))

    assert execute_job(partial(abs, -1)) == 1
