from fastapi import APIRouter, BackgroundTasks

from lotwerk.auth.password_reset import create_reset_mail, redeem_reset_code
from lotwerk.auth.schemas import (
    AccessTokenResponse,
    PasswordResetRequest,
    RefreshTokenRequest,
    ResetMailRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from lotwerk.auth.service import authenticate_member, register_company
from lotwerk.auth.sessions import end_session, extend_session
from lotwerk.auth.throttling import CLIENT_RATE_LIMIT
from lotwerk.mail import deliver_mail, get_mail_transport
from lotwerk.resources import AppResources

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, dependencies=[CLIENT_RATE_LIMIT])
async def sign_up(payload: SignUpRequest, resources: AppResources) -> SessionResponse:
    return await register_company(resources, payload=payload)


@router.post("/signin", dependencies=[CLIENT_RATE_LIMIT])
async def sign_in(payload: SignInRequest, resources: AppResources) -> SessionResponse:
    return await authenticate_member(resources, email=payload.email, password=payload.password)


@router.post("/refresh")
async def refresh_access_token(
    payload: RefreshTokenRequest, resources: AppResources
) -> AccessTokenResponse:
    access_token = await extend_session(resources, refresh_token=payload.refresh_token)
    return AccessTokenResponse(access_token=access_token)


@router.post("/signout", status_code=204)
async def sign_out(payload: RefreshTokenRequest, resources: AppResources) -> None:
    await end_session(resources, refresh_token=payload.refresh_token)


@router.post("/send-reset-code", status_code=204, dependencies=[CLIENT_RATE_LIMIT])
async def send_reset_code(
    payload: ResetMailRequest, resources: AppResources, background_tasks: BackgroundTasks
) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    transport = get_mail_transport(resources)
    message = await create_reset_mail(resources, email=payload.email, language=payload.language)
    if message is not None:
        background_tasks.add_task(deliver_mail, transport, message)


@router.post("/reset-password", dependencies=[CLIENT_RATE_LIMIT])
async def reset_password(payload: PasswordResetRequest, resources: AppResources) -> SessionResponse:
    return await redeem_reset_code(resources, payload=payload)
