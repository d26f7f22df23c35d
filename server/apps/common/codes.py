"""Random identifiers and the codes that people read and type."""

import secrets

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
ID_LENGTH = 16
ID_PATTERN = rf"[0-9a-z]{{{ID_LENGTH}}}"

_CROCKFORD_SUBSTITUTIONS = str.maketrans("OIİL", "0111", " -")


def generate_code(length: int) -> str:
    # One system call per code. 256 is a multiple of 32, so the remainder is uniform.
    return "".join(CROCKFORD_ALPHABET[byte % 32] for byte in secrets.token_bytes(length))


def normalize_code(typed_code: str) -> str:
    """Uppercase `typed_code`, drop spaces and hyphens, and read O as 0 and I or L as 1."""
    return typed_code.strip().upper().translate(_CROCKFORD_SUBSTITUTIONS)


def generate_id() -> str:
    return generate_code(ID_LENGTH).lower()
