"""Runs long pure-Python work in another process. In a thread, it would hold the GIL."""

import logging
import math
from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, fail_after, to_process

from lotwerk.errors import ApiError
from lotwerk.log_format import describe_exception_chain

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

JOB_TIMEOUT_SECONDS = 300
# The caller's limiter is acquired first, so that the wait for it does not count toward the timeout.
NO_LIMIT = CapacityLimiter(math.inf)


class WorkerError(Exception):
    """Its argument describes the cause, whose traceback would not survive the way from a worker."""


def run_job(job: Callable[[], ResultT]) -> ResultT:
    try:
        return job()
    except ApiError:
        raise
    except Exception as error:
        raise WorkerError(describe_exception_chain(error)) from error


async def run_with_timeout(job: Callable[[], ResultT]) -> ResultT:
    try:
        with fail_after(JOB_TIMEOUT_SECONDS):
            # With `cancellable`, the timeout kills the process.
            return await to_process.run_sync(run_job, job, cancellable=True, limiter=NO_LIMIT)
    # The error handlers would report a TimeoutError as an outage of the database.
    except TimeoutError as error:
        raise WorkerError(describe_exception_chain(error)) from error


async def run_in_worker(job: Callable[[], ResultT], *, limiter: CapacityLimiter) -> ResultT:
    """The event loop pickles `job` and unpickles its result, so both should have few objects."""
    try:
        async with limiter:
            return await run_with_timeout(job)
    except WorkerError as error:
        logger.error("worker process failed", extra={"fields": {"exceptions": error.args[0]}})
        raise
