"""Downloads from upstreams, with limits on time, size and host."""

import functools
import time
from collections.abc import Collection

import httpx

MAX_BODY_BYTES = 8 * 1024 * 1024
MAX_REDIRECT_COUNT = 3


class UpstreamError(Exception):
    """Operators see the message, so it holds no URL, key or position."""


class UpstreamRefusedError(UpstreamError):
    """The upstream answered HTTP 451."""


@functools.cache
def get_client() -> httpx.Client:
    return httpx.Client(headers={"User-Agent": "Trigpoint/1.0"})


def get_host(url: str | httpx.URL) -> str:
    """Return the lowercase host, followed by the port unless that is the scheme's default."""
    return httpx.URL(url).netloc.decode()


def download(url: str | httpx.URL, allowed_hosts: Collection[str], timeout_seconds: float) -> bytes:
    """Return the body of a 200 response. `url` and each redirect must be on an allowed host."""
    deadline = time.monotonic() + timeout_seconds
    try:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            if get_host(url) not in allowed_hosts:
                raise UpstreamError("A link or redirect leads to a host that is not allowed")
            with get_client().stream("GET", url, timeout=_get_seconds_left(deadline)) as response:
                if response.next_request is None:
                    return _read_body(response, deadline)
                url = response.next_request.url
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise UpstreamError(type(error).__name__) from error
    raise UpstreamError(f"More than {MAX_REDIRECT_COUNT} redirects")


def _get_seconds_left(deadline: float) -> float:
    seconds_left = deadline - time.monotonic()
    if seconds_left <= 0:
        raise UpstreamError("Timeout")
    return seconds_left


def _read_body(response: httpx.Response, deadline: float) -> bytes:
    if response.status_code == httpx.codes.UNAVAILABLE_FOR_LEGAL_REASONS:
        raise UpstreamRefusedError("HTTP 451")
    if response.status_code != httpx.codes.OK:
        raise UpstreamError(f"HTTP {response.status_code}")
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise UpstreamError(f"The body exceeds {MAX_BODY_BYTES} bytes")
        if time.monotonic() > deadline:
            raise UpstreamError("Timeout")
    return bytes(body)
