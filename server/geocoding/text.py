import functools
import unicodedata

from anyascii import anyascii

# Accents of Latin, Greek and Cyrillic, and the optional vowel marks of Hebrew and Arabic.
OPTIONAL_MARK_RANGES = [range(0x0300, 0x0370), range(0x0591, 0x05C8), range(0x064B, 0x0660)]
APOSTROPHES = "'`\u2018\u2019\u02bb\u02bc\u02be\u02bf"


def normalize_text(text: str) -> str:
    """Reduce text to lowercase words without accents or punctuation, keeping its script."""
    decomposed_text = unicodedata.normalize("NFKD", text.replace("\u00b4", "'")).casefold()
    folded_text = "".join(map(_fold_character, decomposed_text))
    return " ".join(unicodedata.normalize("NFC", folded_text).split())


@functools.lru_cache(maxsize=32_768)
def _fold_character(character: str) -> str:
    category = unicodedata.category(character)
    is_optional_mark = category == "Mn" and any(
        ord(character) in marks for marks in OPTIONAL_MARK_RANGES
    )
    if is_optional_mark or character in APOSTROPHES or category == "Cf":
        return ""
    if category[0] not in "LMN":
        return " "
    if unicodedata.name(character, "").startswith("LATIN"):
        # Letters such as ø, ł and đ have no decomposition.
        return "".join(filter(str.isalnum, anyascii(character).lower()))
    return character
