"""Pairing codes: 8 Crockford base32 characters, which hold 40 random bits."""

import re
import secrets

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8

_CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
# Crockford's decoding reads O as 0, and I and L as 1.
_TRANSLATION = str.maketrans("OIL", "011", " -")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(text: str) -> str | None:
    """Return the canonical form of `text`, or None if it cannot be a code."""
    code = text.upper().translate(_TRANSLATION)
    return code if _CODE_PATTERN.fullmatch(code) else None


def format_code(code: str) -> str:
    return f"{code[:4]} {code[4:]}"
