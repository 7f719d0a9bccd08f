"""Finds towns by name. docs/server.md explains the ranking."""

import re
from typing import NamedTuple

from django.db.models import FloatField, Max, Q, QuerySet
from django.db.models.expressions import RawSQL

from geocoding.distance import build_distance_km_expression
from geocoding.gazetteer.lookups import IsAnyOf
from geocoding.gazetteer.summits import SUMMIT_NAMES
from geocoding.gazetteer.typos import list_corrections
from geocoding.models import Qualifier, Town, TownName
from geocoding.text import normalize_text
from geocoding.types import Position

# Scores are added to log10(population), so one point is worth a tenfold population.
EXACT_SCORE = 2.0
EXACT_ALTERNATE_SCORE = 0.5
MAX_PROXIMITY_SCORE = 3.0
HALF_PROXIMITY_DISTANCE_KM = 100.0


class InexactScores(NamedTuple):
    primary: float
    alternate: float


PREFIX_SCORES = InexactScores(primary=0.0, alternate=-1.5)
TYPO_SCORES = InexactScores(primary=-0.25, alternate=-3.0)

# As ORM expressions, the scores take longer to compile than the query takes to run.
NAME_SCORE_SQL = f"""
    CASE
        WHEN text = %s AND is_alternate THEN {EXACT_ALTERNATE_SCORE}
        WHEN text = %s THEN {EXACT_SCORE}
        WHEN is_alternate THEN %s
        ELSE %s
    END::float
"""
POPULATION_SCORE_SQL = "log(population::float + 10)"

SHORT_PREFIX_LENGTH = 3
MAX_QUALIFIER_WORD_COUNT = 8
# Text that is a town's name is not taken for a typo of a town this many times smaller.
TYPO_POPULATION_RATIO = 10

# Such text names a street or a summit. It matches no typo and no alternate name.
NON_TOWN_PATTERN = re.compile(
    r"^(mount|mt|mont|pico|piz) |\b(street|st|road|rd|avenue|ave|lane|peak|mountain)$"
)


class Match(NamedTuple):
    town_id: int
    population: int
    score: float
    is_exact: bool


def search_towns(text: str, bias: Position | None, limit: int) -> list[Town]:
    matches = sorted(_Search(bias, limit).find_matches(text), key=lambda match: -match.score)
    town_ids = list(dict.fromkeys(match.town_id for match in matches))[:limit]
    towns_by_id = Town.objects.in_bulk(town_ids)
    return [towns_by_id[town_id] for town_id in town_ids if town_id in towns_by_id]


def _filter_by_qualifier(qualifier: str) -> QuerySet[TownName] | None:
    """Select the names in the country or region of `qualifier`, or of its completions."""
    rows = Qualifier.objects.filter(text__startswith=qualifier).values_list("text", "area_code")
    codes = {code for text, code in rows if text == qualifier} or {code for _, code in rows}
    if not codes:
        return None
    return TownName.objects.filter(
        Q(IsAnyOf("country_code", codes)) | Q(IsAnyOf("region_code", codes))
    )


def _build_town_score(bias: Position | None) -> RawSQL:
    if bias is None:
        return RawSQL(POPULATION_SCORE_SQL, (), FloatField())
    distance_km = build_distance_km_expression(bias)
    proximity_sql = (
        f"{MAX_PROXIMITY_SCORE} / (1 + {distance_km.sql} / {HALF_PROXIMITY_DISTANCE_KM})"
    )
    return RawSQL(f"{POPULATION_SCORE_SQL} + {proximity_sql}", distance_km.params, FloatField())


class _Search:
    def __init__(self, bias: Position | None, limit: int) -> None:
        self._limit = limit
        self._town_score = _build_town_score(bias)

    def find_matches(self, text: str) -> list[Match]:
        query = normalize_text(text)
        if not query:
            return []
        all_names = TownName.objects.all()
        matches = self._find_by_prefix(all_names, query)

        # Chinese, Japanese and Arabic have commas of their own.
        name, _, qualifier = map(normalize_text, re.sub("[，、،]", ",", text).partition(","))
        if name and qualifier and (names := _filter_by_qualifier(qualifier)) is not None:
            matches += self._find_by_prefix(names, name)
            matches += self._find_by_typo(names, name, matches)
            return matches or self._find_by_typo(all_names, query, [])

        if not matches and not NON_TOWN_PATTERN.search(query):
            matches = self._find_with_unmarked_qualifier(query)
        return matches + self._find_by_typo(all_names, query, matches)

    def _find_by_prefix(self, names: QuerySet[TownName], text: str) -> list[Match]:
        names = names.filter(text__startswith=text)
        if len(text) <= SHORT_PREFIX_LENGTH:
            names = names.filter(Q(text=text) | Q(is_prominent=True))
        if NON_TOWN_PATTERN.search(text):
            names = names.filter(is_alternate=False)
        return self._rank(names, text, PREFIX_SCORES)

    def _find_by_typo(
        self, names: QuerySet[TownName], text: str, earlier_matches: list[Match]
    ) -> list[Match]:
        corrections = list_corrections(text)
        if not corrections or NON_TOWN_PATTERN.search(text) or text in SUMMIT_NAMES:
            return []
        exact_populations = [match.population for match in earlier_matches if match.is_exact]
        min_population = max(exact_populations, default=0) // TYPO_POPULATION_RATIO
        names = names.filter(IsAnyOf("text", corrections), population__gte=min_population)
        if exact_populations:
            names = names.filter(is_alternate=False)
        return self._rank(names, text, TYPO_SCORES)

    def _find_with_unmarked_qualifier(self, query: str) -> list[Match]:
        """Read "paris texas" as "paris, texas", trying the longest town name first."""
        words = query.split()
        for qualifier_word_count in range(1, min(len(words), MAX_QUALIFIER_WORD_COUNT + 1)):
            text = " ".join(words[:-qualifier_word_count])
            names = _filter_by_qualifier(" ".join(words[-qualifier_word_count:]))
            if names is None:
                continue
            has_whole_words = Q(text=text) | Q(text__startswith=f"{text} ")
            matches = self._rank(names.filter(has_whole_words), text, PREFIX_SCORES)
            matches += self._find_by_typo(names, text, matches)
            if matches:
                return matches
        return []

    def _rank(self, names: QuerySet[TownName], text: str, scores: InexactScores) -> list[Match]:
        """Return the best towns, each scored by the best of its `names`."""
        parameters = (text, text, scores.alternate, scores.primary)
        name_score = Max(RawSQL(NAME_SCORE_SQL, parameters, FloatField()))
        rows = list(
            names.values("town_id", "population", "lat", "lon")
            .annotate(name_score=name_score, score=name_score + self._town_score)
            .order_by("-score", "town_id")[: self._limit]
        )
        if any(row["name_score"] >= EXACT_ALTERNATE_SCORE for row in rows):
            # Beside an exact match, the start of an alternate name is noise: "New York van Java".
            rows = [row for row in rows if row["name_score"] > scores.alternate]
        return [
            Match(
                row["town_id"],
                row["population"],
                row["score"],
                is_exact=row["name_score"] >= EXACT_ALTERNATE_SCORE,
            )
            for row in rows
        ]
