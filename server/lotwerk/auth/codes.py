"""One-time codes that people read aloud and type."""

import hashlib
import re
import secrets

# Omits 0, O, 1 and I, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
GROUP_LENGTH = 5


def generate_code_group() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))


def generate_code() -> str:
    """Return 50 random bits in the form `7KQ2M-XW9RD`."""
    return f"{generate_code_group()}-{generate_code_group()}"


def hash_code(code: str) -> str:
    """Hash `code`, ignoring letter case, spaces and hyphens."""
    return hashlib.sha256(re.sub(r"[\s-]", "", code).upper().encode()).hexdigest()
