from fastapi import APIRouter, BackgroundTasks

from lotwerk.accounts.schemas import ChangedEmail, EmailChange, PasswordChange, PasswordConfirmation
from lotwerk.accounts.service import confirm_password, erase_account, erase_company, replace_email
from lotwerk.auth.password_reset import replace_password
from lotwerk.auth.passwords import hash_password
from lotwerk.files.store import purge_discarded_objects
from lotwerk.records.company_lock import begin_write
from lotwerk.records.dependencies import AccessClaims
from lotwerk.records.permissions import require_owner
from lotwerk.records.transactions import load_own_member
from lotwerk.resources import AppResources

router = APIRouter(tags=["accounts"])


@router.post("/account/password", status_code=204)
async def change_password(
    payload: PasswordChange, resources: AppResources, claims: AccessClaims
) -> None:
    await confirm_password(resources, claims, password=payload.password)
    password_hash = await hash_password(resources.settings, payload.new_password)
    async with begin_write(resources, claims) as transaction:
        await replace_password(
            transaction.session,
            await load_own_member(transaction),
            password_hash=password_hash,
            kept_session_id=claims.session_id,
        )


@router.post("/account/email")
async def change_email(
    payload: EmailChange, resources: AppResources, claims: AccessClaims
) -> ChangedEmail:
    await confirm_password(resources, claims, password=payload.password)
    async with begin_write(resources, claims) as transaction:
        await replace_email(transaction, email=payload.email, kept_session_id=claims.session_id)
    return ChangedEmail(email=payload.email)


@router.post("/account/delete", status_code=204)
async def delete_account(
    payload: PasswordConfirmation, resources: AppResources, claims: AccessClaims
) -> None:
    await confirm_password(resources, claims, password=payload.password)
    async with begin_write(resources, claims) as transaction:
        await erase_account(transaction, session_id=claims.session_id)


@router.post("/company/delete", status_code=204)
async def delete_company(
    payload: PasswordConfirmation,
    resources: AppResources,
    claims: AccessClaims,
    background_tasks: BackgroundTasks,
) -> None:
    await confirm_password(resources, claims, password=payload.password)
    async with begin_write(resources, claims) as transaction:
        require_owner(transaction.member)
        await erase_company(transaction, resources.file_store, session_id=claims.session_id)
    # Removing years of photos takes longer than the app waits for a response.
    background_tasks.add_task(purge_discarded_objects, resources)
