"""Finds towns by name. docs/server.md explains the ranking."""

import math
import re
from typing import Any, NamedTuple

from django.db.models import Case, F, FloatField, Lookup, Max, Q, QuerySet, TextField, When
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast, Ln

from geocoding.distance import build_distance_km_expression
from geocoding.gazetteer.typos import list_corrections
from geocoding.models import Qualifier, Town
from geocoding.text import normalize_text
from geocoding.types import Position

# Added to log10(population), so one point is worth a tenfold population.
EXACT_SCORE = 2.0
PREFIX_SCORE = 0.0
TYPO_SCORE = -0.5
ALTERNATE_NAME_PENALTY = 1.5
MAX_PROXIMITY_SCORE = 3.0
HALF_PROXIMITY_DISTANCE_KM = 100.0

SHORT_PREFIX_LENGTH = 3
MAX_QUALIFIER_WORD_COUNT = 8

# Such text names a house, a street or a summit. It matches no typo and no alternate name.
NON_TOWN_PATTERN = re.compile(
    r"\d|^(mount|mt|mont|pico|piz)\b|\b(street|st|road|rd|avenue|ave|lane|peak|mountain)$"
)


@TextField.register_lookup
class AnyLookup(Lookup):  # type: ignore[type-arg]  # Generic only in the stubs.
    """`= ANY(array)`. Unlike `in`, it sends hundreds of values as a single parameter."""

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", [*parameters, self.rhs]


class Match(NamedTuple):
    town: Town
    score: float
    is_exact: bool


def search_towns(text: str, bias: Position | None, limit: int) -> list[Town]:
    query = normalize_text(text)
    if not query:
        return []
    search = _Search(bias, limit)
    all_towns = Town.objects.all()
    matches = search.find_by_prefix(all_towns, query)

    name, _, qualifier = map(normalize_text, _partition_at_comma(text))
    if name and qualifier:
        towns = _filter_by_qualifier(qualifier)
        matches += search.find_by_prefix(towns, name)
        matches += search.find_by_typo(towns, name, matches)
    elif not matches and not NON_TOWN_PATTERN.search(query):
        matches = search.find_with_unmarked_qualifier(query)
    matches += search.find_by_typo(all_towns, query, matches)

    matches.sort(key=lambda match: -match.score)
    return list(dict.fromkeys(match.town for match in matches))[:limit]


def _partition_at_comma(text: str) -> tuple[str, str, str]:
    return re.sub("[，、،]", ",", text).partition(",")


def _filter_by_qualifier(qualifier: str) -> QuerySet[Town]:
    """Select the towns of the named country or region. A name may still be incomplete."""
    rows = list(
        Qualifier.objects.filter(text__startswith=qualifier).values_list("text", "area_code")
    )
    area_codes = [code for text, code in rows if text == qualifier] or [code for _, code in rows]
    if not area_codes:
        return Town.objects.none()
    return Town.objects.filter(Q(country_code__any=area_codes) | Q(region_code__any=area_codes))


class _Search:
    def __init__(self, bias: Position | None, limit: int) -> None:
        self._limit = limit
        self._town_score: Combinable = Ln(Cast("population", FloatField()) + 10.0) / math.log(10)
        if bias:
            relative_distance = build_distance_km_expression(bias) / HALF_PROXIMITY_DISTANCE_KM
            self._town_score += MAX_PROXIMITY_SCORE / (relative_distance + 1.0)

    def find_by_prefix(self, towns: QuerySet[Town], name: str) -> list[Match]:
        is_prefix = Q(names__text__startswith=name)
        if len(name) <= SHORT_PREFIX_LENGTH:
            is_prefix = Q(names__text=name) | (is_prefix & Q(names__is_prominent=True))
        if NON_TOWN_PATTERN.search(name):
            is_prefix &= Q(names__is_alternate=False)
        return self._rank(towns.filter(is_prefix), name, PREFIX_SCORE)

    def find_by_typo(
        self, towns: QuerySet[Town], name: str, earlier_matches: list[Match]
    ) -> list[Match]:
        """When `name` is a town's name, it can only be a typo for a larger town."""
        corrections = list_corrections(name)
        if not corrections or NON_TOWN_PATTERN.search(name):
            return []
        exact_populations = [match.town.population for match in earlier_matches if match.is_exact]
        larger_towns = towns.filter(population__gt=max(exact_populations, default=-1))
        return self._rank(larger_towns.filter(names__text__any=corrections), name, TYPO_SCORE)

    def find_with_unmarked_qualifier(self, query: str) -> list[Match]:
        """Read "paris texas" as "paris, texas", trying the longest town name first."""
        words = query.split()
        for qualifier_word_count in range(1, min(len(words), MAX_QUALIFIER_WORD_COUNT + 1)):
            name = " ".join(words[:-qualifier_word_count])
            towns = _filter_by_qualifier(" ".join(words[-qualifier_word_count:]))
            has_whole_words = Q(names__text=name) | Q(names__text__startswith=f"{name} ")
            matches = self._rank(towns.filter(has_whole_words), name, PREFIX_SCORE)
            matches += self.find_by_typo(towns, name, matches)
            if matches:
                return matches
        return []

    def _rank(self, towns: QuerySet[Town], name: str, inexact_score: float) -> list[Match]:
        """Score each town by its best name among those that the filter on `towns` matched."""
        match_score = Case(When(names__text=name, then=EXACT_SCORE), default=inexact_score)
        penalty = Case(When(names__is_alternate=True, then=ALTERNATE_NAME_PENALTY), default=0.0)
        ranked_towns = towns.annotate(
            name_score=Max(match_score - penalty), score=F("name_score") + self._town_score
        ).order_by("-score", "id")
        best_towns = list(ranked_towns[: self._limit])
        if any(town.name_score > inexact_score for town in best_towns):
            # Beside an exact match, the start of an alternate name is noise: "New York van Java".
            best_towns = [town for town in best_towns if town.name_score >= inexact_score]
        return [Match(town, town.score, town.name_score > inexact_score) for town in best_towns]
