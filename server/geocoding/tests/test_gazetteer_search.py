import pytest

from geocoding.gazetteer.search import search_towns
from geocoding.types import Position

pytestmark = pytest.mark.usefixtures("gazetteer")


def find_towns(text, bias=None):
    return [f"{town.name} {town.country_code}" for town in search_towns(text, bias, limit=8)]


@pytest.mark.parametrize("text", ["H", "hel", "Helsin", "  HELSINKI ", "Helsinki,"])
def test_finds_town_by_prefix_in_any_case(text):
    assert find_towns(text) == ["Helsinki FI"]


def test_finds_small_town_with_short_name():
    assert find_towns("Ii") == ["Ii FI"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Zurich", "Zürich CH"),
        ("Zu\u0308rich", "Zürich CH"),
        ("Tromso", "Tromsø NO"),
        ("Lodz", "Łódź PL"),
        ("IZMIR", "İzmir TR"),
    ],
)
def test_ignores_accents(text, expected):
    assert find_towns(text) == [expected]


@pytest.mark.parametrize("text", ["Cœur d’Alene", "coeur dalene", "Coeur-d'Alene"])
def test_ignores_punctuation(text):
    assert find_towns(text) == ["Coeur d'Alene US"]


def test_finds_abbreviated_name_when_spelled_out():
    assert find_towns("Saint Louis") == ["St. Louis US"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Москва", "Moscow RU"), ("東", "Tokyo JP"), ("القاهرة", "Cairo EG"), ("Cologne", "Köln DE")],
)
def test_finds_town_by_name_in_another_language(text, expected):
    assert find_towns(text) == [expected]


@pytest.mark.parametrize("text", ["Helsnki", "Helsinkki", "Hlesinki", "Jelsinki", "Хельсенки"])
def test_corrects_one_typo(text):
    assert find_towns(text) == ["Helsinki FI"]


def test_does_not_correct_two_typos():
    assert find_towns("Hlesnki") == []


def test_ranks_typo_matches_by_population():
    assert find_towns("Lodnon") == ["London GB", "London CA", "Loddon GB"]


def test_omits_small_similar_town_when_name_is_exact():
    assert find_towns("London") == ["London GB", "London CA"]


def test_omits_prefix_of_alternate_name_when_name_is_exact():
    assert find_towns("New York") == ["New York City US"]


def test_ranks_larger_town_first():
    assert find_towns("Paris") == ["Paris FR", "Paris US"]


def test_ranks_nearby_town_first():
    assert find_towns("Paris", Position(33.6, -95.5)) == ["Paris US", "Paris FR"]


@pytest.mark.parametrize(
    "text",
    [
        "Paris, TX",
        "Paris, Texas",
        "paris texas",
        "Paris, Texas, United States",
        "Paris TX USA",
        "Paris, U.S.",
        "Paris, Tex",
        "Pairs, Texas",
        "Pairs Texas",
    ],
)
def test_filters_by_state_or_country(text):
    assert find_towns(text) == ["Paris US"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("London, UK", "London GB"),
        ("London, ON", "London CA"),
        ("Köln, Deutschland", "Köln DE"),
        ("東京、日本", "Tokyo JP"),
    ],
)
def test_accepts_local_names_of_areas(text, expected):
    assert find_towns(text) == [expected]


def test_matches_first_words_of_name_before_country():
    assert find_towns("Frankfurt Germany") == ["Frankfurt am Main DE"]


def test_finds_nothing_in_another_country():
    assert find_towns("Helsinki, France") == []


@pytest.mark.parametrize(
    "text", ["10 Downing Street", "London Road", "Paris 7", "Paris7", "Kaivokatu 2, Helsinki"]
)
def test_does_not_match_street_address(text):
    assert find_towns(text) == []


@pytest.mark.parametrize("text", ["Mount Everest", "Mont Blanc", "Mount Molly"])
def test_does_not_match_mountain(text):
    assert find_towns(text) == []


@pytest.mark.parametrize("text", ["Everest", "Everest, USA", "everest washington"])
def test_does_not_take_summit_for_typo_of_town(text):
    assert find_towns(text) == []


def test_finds_town_named_after_mountain():
    assert find_towns("Mt Evelyn") == ["Mount Evelyn AU"]


@pytest.mark.parametrize("text", ["%", "_____", "\\", "' OR 1=1 --", ",", "a," * 100, "🏔"])
def test_treats_special_characters_as_text(text):
    assert find_towns(text) == []
