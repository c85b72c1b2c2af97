from fastapi import APIRouter, Depends

from lotwerk.auth.schemas import (
    AccessTokenResponse,
    RefreshTokenRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from lotwerk.auth.service import authenticate_member, register_company
from lotwerk.auth.sessions import end_session, extend_session
from lotwerk.auth.throttling import limit_client_requests
from lotwerk.resources import AppResources

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, dependencies=[Depends(limit_client_requests)])
async def sign_up(payload: SignUpRequest, resources: AppResources) -> SessionResponse:
    return await register_company(resources, payload=payload)


@router.post("/signin", dependencies=[Depends(limit_client_requests)])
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
