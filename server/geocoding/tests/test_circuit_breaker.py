import time

import pytest

from geocoding.circuit_breaker import CircuitBreaker


@pytest.fixture
def open_breaker(redis_outage):
    """The in-memory cache follows `time.time`, which a test can advance, unlike Redis' clock."""
    breaker = CircuitBreaker("photon")
    for _ in range(3):
        breaker.record_failure()
    return breaker


@pytest.fixture
def pass_retry_interval(monkeypatch):
    later_time = time.time() + 60
    return lambda: monkeypatch.setattr(time, "time", lambda: later_time)


def test_success_resets_failure_count():
    breaker = CircuitBreaker("photon")

    breaker.record_failure()
    breaker.record_failure()
    breaker.record_success()
    breaker.record_failure()

    assert breaker.allow_call()


def test_open_breaker_does_not_affect_another_source(open_breaker):
    assert CircuitBreaker("nominatim").allow_call()


def test_allows_single_trial_call_after_retry_interval(open_breaker, pass_retry_interval):
    pass_retry_interval()

    assert [open_breaker.allow_call(), open_breaker.allow_call()] == [True, False]


def test_closes_when_trial_call_succeeds(open_breaker, pass_retry_interval):
    pass_retry_interval()
    open_breaker.allow_call()

    open_breaker.record_success()

    assert [open_breaker.allow_call(), open_breaker.allow_call()] == [True, True]
