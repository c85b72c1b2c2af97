"""Imports a table file. The plan is built in a worker process, before the company is locked."""

import asyncio
import shutil
from functools import partial
from pathlib import Path
from typing import BinaryIO

from anyio import CapacityLimiter, TemporaryDirectory
from fastapi import UploadFile

from lotwerk.auth.tokens import TokenClaims
from lotwerk.imports.plans import ImportPlan, PayloadT, RowMerger, RowReader, build_plan, parse_file
from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.storage import StoredRows, load_fingerprint, load_rows, save_rows
from lotwerk.records.company_lock import begin_write
from lotwerk.records.models import Record
from lotwerk.records.permissions import require_office
from lotwerk.records.transactions import begin_read
from lotwerk.resources import Resources
from lotwerk.workers import run_in_worker

# With two, one large file does not delay the others. Rendering has a limiter of its own.
WORKER_PROCESS_LIMITER = CapacityLimiter(2)
# A plan that is repeated under the company lock must not queue behind other companies' files.
REPEATED_PLAN_LIMITER = CapacityLimiter(1)


def write_file(path: Path, content: BinaryIO) -> None:
    with path.open("wb") as output:
        shutil.copyfileobj(content, output)


async def parse_upload(read_rows: RowReader[PayloadT], upload: UploadFile) -> bytes:
    # With a path, the content need not be pickled for the worker process.
    async with TemporaryDirectory() as directory:
        path = Path(directory, "upload")
        await asyncio.to_thread(write_file, path, upload.file)
        job = partial(parse_file, read_rows, path)
        return await run_in_worker(job, limiter=WORKER_PROCESS_LIMITER)


async def plan_import(
    merge_rows: RowMerger[PayloadT],
    parsed_file: bytes,
    stored_rows: StoredRows,
    *,
    limiter: CapacityLimiter,
) -> ImportPlan:
    job = partial(build_plan, merge_rows, parsed_file, stored_rows)
    return await run_in_worker(job, limiter=limiter)


async def import_table(
    resources: Resources,
    claims: TokenClaims,
    upload: UploadFile,
    *,
    model: type[Record],
    read_rows: RowReader[PayloadT],
    merge_rows: RowMerger[PayloadT],
    is_dry_run: bool,
) -> ImportReport:
    parsed_file = await parse_upload(read_rows, upload)
    async with begin_read(resources, claims) as snapshot:
        # The role may have changed while the file was parsed.
        require_office(snapshot.member)
        stored_rows = await load_rows(snapshot, model)
    plan = await plan_import(merge_rows, parsed_file, stored_rows, limiter=WORKER_PROCESS_LIMITER)
    if is_dry_run:
        return plan.report

    async with begin_write(resources, claims) as transaction:
        # The role and the rows may have changed while the plan was built.
        require_office(transaction.member)
        if await load_fingerprint(transaction, model) != stored_rows.fingerprint:
            current_rows = await load_rows(transaction, model)
            plan = await plan_import(
                merge_rows, parsed_file, current_rows, limiter=REPEATED_PLAN_LIMITER
            )
        await save_rows(transaction, model, plan.json_batches)
    return plan.report
