"""Password hashing. A hash takes about 0.3 s, so it runs in a thread and outside transactions."""

import asyncio

from passlib.context import CryptContext

from lotwerk.settings import Settings


def create_hasher(settings: Settings) -> CryptContext:
    # Unlike plain bcrypt, bcrypt_sha256 does not truncate a password at 72 bytes.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.password_hash_rounds)


async def hash_password(settings: Settings, password: str) -> str:
    return await asyncio.to_thread(create_hasher(settings).hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that the duration does not reveal unknown accounts.
        await hash_password(settings, password)
        return False
    return await asyncio.to_thread(create_hasher(settings).verify, password, password_hash)
