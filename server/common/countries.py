from collections.abc import Collection

from common.errors import CountryRefusedError


def check_country_allowed(country_code: str | None, blocked_countries: Collection[str]) -> None:
    """Raise the error of a 451 response if the operator lists `country_code` for the tool."""
    if country_code in blocked_countries:
        raise CountryRefusedError
