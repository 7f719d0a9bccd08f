import string

MIN_TEXT_LENGTH = 3
MAX_TEXT_LENGTH = 64

# Normalized text has no accents, so these hold every letter of their scripts' common languages.
ALPHABETS = [
    string.ascii_lowercase,
    "абвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњђћџ",
    "αβγδεζηθικλμνξοπρστυφχψω",
    "ابتثجحخدذرزسشصضطظعغفقكلمنهويةىپچژکگی",
    "אבגדהוזחטיךכלםמןנסעףפץצקרשת",
]


def list_corrections(text: str) -> list[str]:
    """List every string that is one deletion, transposition, substitution or insertion away.

    Digits are never edited, so that "Bern7" does not lose its house number and become a town.
    """
    if not MIN_TEXT_LENGTH <= len(text) <= MAX_TEXT_LENGTH:
        return []
    letters = " " + "".join(alphabet for alphabet in ALPHABETS if set(alphabet) & set(text))
    corrections: set[str] = set()
    for index in range(len(text) + 1):
        head, tail = text[:index], text[index:]
        corrections.update(head + letter + tail for letter in letters)
        if not tail[:1].isdigit():
            corrections.add(head + tail[1:])
            corrections.add(head + tail[1:2] + tail[:1] + tail[2:])
            corrections.update(head + letter + tail[1:] for letter in letters)
    return list(corrections - {text})
