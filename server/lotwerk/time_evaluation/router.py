from typing import Annotated

from fastapi import APIRouter, Query

from lotwerk.csv_export import CsvResponse, create_csv_response
from lotwerk.records.dependencies import AccessClaims, OfficeSnapshot
from lotwerk.resources import AppResources
from lotwerk.time_evaluation.csv_rows import load_entry_rows, load_sum_rows
from lotwerk.time_evaluation.schemas import (
    EvaluatedEntries,
    EvaluationExportFilter,
    EvaluationFilter,
    TimeChart,
    TimeTotals,
    WorkdayList,
)
from lotwerk.time_evaluation.service import load_chart, load_entries, load_workdays
from lotwerk.time_evaluation.totals import load_totals

FilterQuery = Annotated[EvaluationFilter, Query()]
ExportQuery = Annotated[EvaluationExportFilter, Query()]

router = APIRouter(prefix="/time-evaluation", tags=["time-evaluation"])


@router.get("/totals")
async def get_time_totals(
    query: FilterQuery, resources: AppResources, claims: AccessClaims
) -> TimeTotals:
    return await load_totals(resources, claims, query)


@router.get("/chart")
async def get_time_chart(query: FilterQuery, transaction: OfficeSnapshot) -> TimeChart:
    return await load_chart(transaction, query)


@router.get("/workdays")
async def list_workdays(query: FilterQuery, transaction: OfficeSnapshot) -> WorkdayList:
    return await load_workdays(transaction, query)


@router.get("/entries")
async def list_evaluated_entries(
    query: FilterQuery, transaction: OfficeSnapshot
) -> EvaluatedEntries:
    return await load_entries(transaction, query)


@router.get("/entries.csv", response_class=CsvResponse)
async def export_time_entries(query: ExportQuery, transaction: OfficeSnapshot) -> CsvResponse:
    return create_csv_response(await load_entry_rows(transaction, query), language=query.language)


@router.get("/sums.csv", response_class=CsvResponse)
async def export_time_sums(query: ExportQuery, transaction: OfficeSnapshot) -> CsvResponse:
    return create_csv_response(await load_sum_rows(transaction, query), language=query.language)
