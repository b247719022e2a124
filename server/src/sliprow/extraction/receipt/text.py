"""Text normalisation that makes a word and its usual OCR misreadings equal."""

import re
import unicodedata

CJK_RANGE = "\u3040-\u30ff\u3400-\u9fff"
CJK_PATTERN = re.compile(f"[{CJK_RANGE}]")

# The recogniser reads most Greek capitals as the Latin letters that they resemble.
_LOOKALIKES = str.maketrans(
    "αβγδεζηθικλμνξοπρτυχψως∑∩ıiłđøæ|",
    "abfaezholknmneonptyxyoσσnllldoa ",
)
_DIGIT_LOOKALIKES = str.maketrans("015", "ols")
_MISREAD_DIGITS = re.compile(
    r"""
    (?<![\d.,]) (?: [05](?=[A-Za-z]{2}) | 1(?=[a-z]{2}) )   # "0rder", "1tem"
    | (?<=[A-Za-z]) (?: 00 | 11 | [015] ) (?=[A-Za-z])      # "T0TAL"
    | (?<=[a-z]) 11? \b                                     # "Tota1", "Bi11"
    """,
    re.VERBOSE,
)
_GREEK_CAPITALS = str.maketrans("ABEZHIKMNOPTYX∑∩", "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧΣΠ")
_GREEK_LETTER = re.compile("[Α-Ω∑]")
_GREEK_WORD = re.compile(r"(?<!\w)[ABEZHIKMNOPTYXΑ-Ω∑∩]+(?!\w)")
_ACCENTS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(rf"[{CJK_RANGE}]|[^\W\d_{CJK_RANGE}]+")


def strip_accents(text: str) -> str:
    if text.isascii():
        return text
    return unicodedata.normalize("NFC", _ACCENTS.sub("", unicodedata.normalize("NFKD", text)))


def split_words(text: str) -> list[str]:
    """Return the words of `text` as lookup keys. Each Chinese or Japanese character is a word."""
    repaired = _MISREAD_DIGITS.sub(lambda match: match[0].translate(_DIGIT_LOOKALIKES), text)
    return _WORD.findall(strip_accents(repaired).casefold().translate(_LOOKALIKES))


def build_key(text: str) -> str:
    return "".join(split_words(text))


def count_letters(text: str) -> int:
    """Count letters, with a Chinese or Japanese character as two, since it is a whole syllable."""
    return sum(map(str.isalpha, text)) + len(CJK_PATTERN.findall(text))


def restore_greek(text: str) -> str:
    """Respell the Latin lookalikes in a Greek `text`, in words that have no other Latin letter."""
    if not _GREEK_LETTER.search(text):
        return text
    return _GREEK_WORD.sub(lambda match: match[0].translate(_GREEK_CAPITALS), text)
