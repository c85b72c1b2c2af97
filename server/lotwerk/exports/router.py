from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from lotwerk.exports.contents import list_company_contents, list_member_contents
from lotwerk.exports.entries import stream_entries
from lotwerk.exports.zip_stream import stream_zip
from lotwerk.records.dependencies import AccessClaims, MemberSnapshot
from lotwerk.records.permissions import require_owner
from lotwerk.records.transactions import Transaction
from lotwerk.resources import AppResources

router = APIRouter(tags=["exports"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


def build_download_headers(transaction: Transaction) -> dict[str, str]:
    return {
        "Content-Disposition": f'attachment; filename="lotwerk-{transaction.now:%Y-%m-%d}.zip"',
        "Cache-Control": "no-store",
    }


@router.get("/company/export", response_class=ZipResponse)
async def export_company(
    resources: AppResources, claims: AccessClaims, transaction: MemberSnapshot
) -> ZipResponse:
    require_owner(transaction.member)
    entries = stream_entries(resources, claims, list_company_contents)
    return ZipResponse(stream_zip(entries), headers=build_download_headers(transaction))


@router.get("/account/export", response_class=ZipResponse)
async def export_account(
    resources: AppResources, claims: AccessClaims, transaction: MemberSnapshot
) -> ZipResponse:
    entries = stream_entries(resources, claims, list_member_contents)
    return ZipResponse(stream_zip(entries), headers=build_download_headers(transaction))
