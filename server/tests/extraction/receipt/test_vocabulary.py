import pytest
from babel.numbers import is_currency

from sliprow.extraction.receipt.data_files import DATA_DIRECTORY, load_data_file
from sliprow.extraction.receipt.locale_facts import COUNTRIES, COUNTRY_DATA
from sliprow.extraction.receipt.vocabulary import LANGUAGES, Concept, build_vocabulary

ENGLISH = build_vocabulary(frozenset())


@pytest.mark.parametrize("code", LANGUAGES)
def test_every_term_is_found_in_upper_case(code):
    vocabulary = build_vocabulary(frozenset([code]))

    missing = [
        spelling
        for concept, spellings in LANGUAGES[code].terms.items()
        for spelling in spellings
        if not vocabulary.read_label(spelling.upper()).has(concept)
    ]

    assert missing == []


@pytest.mark.parametrize("text", ["SUB TOTAL", "Sub-Total:", "SUBT0TAL", "Subtota1", "Suototal"])
def test_spacing_and_misread_letters_do_not_hide_a_term(text):
    assert ENGLISH.read_label(text, allow_misreadings=True).has(Concept.SUBTOTAL)


def test_a_short_term_needs_its_language():
    german = build_vocabulary(frozenset(["de"]))

    assert german.read_label("Bar").has(Concept.CASH)
    assert not ENGLISH.read_label("Bar").has(Concept.CASH)


def test_a_long_term_needs_no_language():
    assert ENGLISH.read_label("Yhteensä").has(Concept.TOTAL)


def test_the_data_files_name_only_known_countries():
    named = {
        *(country for language in LANGUAGES.values() for country in language.countries),
        *(country for clue in COUNTRY_DATA["clues"] for country in clue["countries"]),
        *(country for key, table in COUNTRY_DATA.items() if key != "clues" for country in table),
    }

    assert named <= COUNTRIES


def test_the_data_files_name_only_known_currencies():
    data = load_data_file(DATA_DIRECTORY / "currencies.toml")
    codes = [
        code for signs in (data["signs"], data["local_signs"]) for s in signs.values() for code in s
    ]

    assert [code for code in codes if not is_currency(code)] == []
