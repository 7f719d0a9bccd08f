from pathlib import Path

import environ

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()


def read_country_codes(variable_name: str) -> frozenset[str]:
    """Read a comma-separated list of ISO 3166-1 alpha-2 codes, in any letter case."""
    return frozenset(code.strip().upper() for code in env.list(variable_name, default=[]))
