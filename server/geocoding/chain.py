"""The order of sources: the cache, each street-level source, then the gazetteer."""

import hashlib
import time
from collections.abc import Callable
from dataclasses import replace

from django.conf import settings
from django.core.cache import cache

from geocoding.deduplication import remove_duplicates
from geocoding.distance import compute_distance_km
from geocoding.formatting import Feature, FeatureKind, format_feature
from geocoding.gazetteer.reverse import find_nearest_town
from geocoding.gazetteer.search import search_towns
from geocoding.models import Town
from geocoding.sources.base import Source
from geocoding.sources.guard import SourceCall, call_source
from geocoding.sources.registry import SOURCE_CLASSES, get_source_url, list_configured_sources
from geocoding.types import Answer, Position, Precision, Result, round_position
from operations.upstreams import Upstream, UpstreamKind

MAX_RESULT_COUNT = 8
GAZETTEER_ATTRIBUTION = "© GeoNames"
# A source that has another after it may use this share of the remaining time.
TIME_SHARE = 0.6
# A house or landmark further away than this is not the address of a position.
MAX_ADDRESS_DISTANCE_KM = 0.25

BIAS_DECIMAL_COUNT = 2  # About 1 km.
REVERSE_DECIMAL_COUNT = 4  # About 10 m.

TownLookup = Callable[[], list[Town]]


def search_text(text: str, bias: Position | None, language: str) -> Answer:
    text = " ".join(text.split())
    bias = bias and round_position(bias, BIAS_DECIMAL_COUNT)
    return _get_answer(
        f"search:{language}:{bias}:{text.lower()}",
        lambda source, timeout_seconds: source.search(text, bias, language, timeout_seconds),
        lambda: search_towns(text, bias, MAX_RESULT_COUNT),
    )


def reverse_geocode(position: Position, language: str) -> Answer:
    position = round_position(position, REVERSE_DECIMAL_COUNT)

    def find_address(source: Source, timeout_seconds: float) -> list[Feature]:
        # The nearest object is often a shop. Its street address describes the position better.
        return [
            replace(feature, name="") if feature.street else feature
            for feature in source.reverse(position, language, timeout_seconds)
            if feature.kind is not FeatureKind.POINT
            or compute_distance_km(position, feature.position) <= MAX_ADDRESS_DISTANCE_KM
        ]

    answer = _get_answer(
        f"reverse:{language}:{position}", find_address, lambda: find_nearest_town(position)
    )
    precision = answer.results[0].precision if answer.results else Precision.TOWN
    return replace(answer, precision=precision)


def list_upstreams() -> list[Upstream]:
    sources = [
        Upstream(source_class.name, UpstreamKind.GEOCODER, bool(get_source_url(source_class)))
        for source_class in SOURCE_CLASSES
    ]
    return [*sources, Upstream("gazetteer", UpstreamKind.GEOCODER, Town.objects.exists())]


def _get_answer(query_key: str, call: SourceCall, find_towns: TownLookup) -> Answer:
    # The URLs are part of the key, so that a new source takes effect at once.
    key_text = repr([query_key, *map(get_source_url, SOURCE_CLASSES)])
    cache_key = f"geocode:{hashlib.sha256(key_text.encode()).hexdigest()}"
    answer: Answer | None = cache.get(cache_key)
    if answer is None:
        answer = _ask_sources(call, find_towns)
        if not answer.is_degraded:
            cache.set(cache_key, answer, settings.GEOCODING_CACHE_SECONDS)
    return answer


def _ask_sources(call: SourceCall, find_towns: TownLookup) -> Answer:
    # The database is first used after the sources, so no connection is held while they are slow.
    deadline = time.monotonic() + settings.GEOCODING_UPSTREAM_TIMEOUT_SECONDS
    sources = list_configured_sources()
    failure_count = 0
    for source in sources:
        time_share = 1 if source is sources[-1] else TIME_SHARE
        features = call_source(source, call, (deadline - time.monotonic()) * time_share)
        if features is None:
            failure_count += 1
        elif results := _format_results(features):
            return Answer(results, Precision.ADDRESS, source.attribution, failure_count > 0)

    results = _format_results([_convert_to_feature(town) for town in find_towns()])
    if results:
        return Answer(results, Precision.TOWN, GAZETTEER_ATTRIBUTION, failure_count > 0)
    precision = Precision.ADDRESS if failure_count < len(sources) else Precision.TOWN
    is_degraded = failure_count > 0 or not Town.objects.exists()
    return Answer([], precision, GAZETTEER_ATTRIBUTION, is_degraded)


def _format_results(features: list[Feature]) -> list[Result]:
    results = [result for result in map(format_feature, features) if result.name]
    return remove_duplicates(results)[:MAX_RESULT_COUNT]


def _convert_to_feature(town: Town) -> Feature:
    return Feature(
        kind=FeatureKind.AREA,
        position=Position(town.lat, town.lon),
        name=town.name,
        region=town.region_name,
        country=town.country_name,
        country_code=town.country_code,
    )
