"""Signed access and refresh tokens."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from lotwerk.errors import ErrorCode, UnauthorizedError
from lotwerk.resources import Resources

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
VERIFIED_TOKEN_CACHE_SIZE = 4096


class TokenKind(StrEnum):
    ACCESS = auto()
    # A refresh token has no `exp` claim: it expires with its `AuthSession`.
    REFRESH = auto()


@dataclass(frozen=True)
class TokenClaims:
    company_id: UUID
    session_id: UUID


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(resources: Resources, claims: TokenClaims, kind: TokenKind) -> str:
    payload: dict[str, object] = {
        "aud": kind,
        "cid": str(claims.company_id),
        "sid": str(claims.session_id),
    }
    if kind is TokenKind.ACCESS:
        payload["exp"] = resources.get_current_time() + ACCESS_TOKEN_LIFETIME
    return jwt.encode(payload, load_signing_key(resources.settings.secret_key), ALGORITHM)


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret_key: SecretStr, token: str, kind: TokenKind) -> tuple[TokenClaims, int]:
    """Return the claims and the `exp` timestamp, which the caller must check on every use."""
    signing_key = load_signing_key(secret_key)
    try:
        payload = jwt.decode(
            token, signing_key, [ALGORITHM], audience=kind, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"{kind} token is invalid") from error
    claims = TokenClaims(company_id=UUID(payload["cid"]), session_id=UUID(payload["sid"]))
    return claims, payload.get("exp", 0)


def decode_token(resources: Resources, token: str, kind: TokenKind) -> TokenClaims:
    claims, expiry_timestamp = verify_token(resources.settings.secret_key, token, kind)
    if kind is TokenKind.ACCESS and expiry_timestamp <= resources.get_current_time().timestamp():
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "access token has expired")
    return claims
