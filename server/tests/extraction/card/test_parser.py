from hypothesis import given, settings
from hypothesis import strategies as st

from sliprow.extraction.card import parse_card
from sliprow.extraction.card.parser import MAX_BOX_COUNT
from sliprow.extraction.fields import REVIEW_THRESHOLD, CardFields
from tests.extraction.card.drawing import build_boxes, parse_drawing
from tests.extraction.card.layouts import LAYOUTS

WORDS = sorted({word for drawing, _ in LAYOUTS.values() for word in drawing.split()})
FRAGMENTS = st.sampled_from(WORDS) | st.text("@.,/()+-:|&w0O1 \n", max_size=5) | st.text(max_size=3)


def test_no_text_gives_empty_fields():
    assert parse_card([]) == CardFields()


def test_the_email_tells_the_name_from_other_text_of_its_shape():
    fields = parse_drawing("#Quiet Harbour\n\nOrsolya Vadnai\n\novadnai@gmail.com")

    assert (fields.full_name.value, fields.company.value) == ("Orsolya Vadnai", "Quiet Harbour")


def test_restores_the_space_in_a_name():
    assert parse_drawing("#HELENBROOKS\nArchitect").full_name.value == "HELEN BROOKS"


def test_flags_a_company_that_only_the_domain_names():
    company = parse_drawing("Helen Brooks\nhelen@kestrel.com").company

    assert company.value == "Kestrel"
    assert company.confidence < REVIEW_THRESHOLD


def test_trusts_a_logo_that_nothing_competes_with():
    company = parse_drawing("##KESTREL\n\nHelen Brooks\nArchitect\n(503) 555-0119").company

    assert company.confidence >= REVIEW_THRESHOLD


def test_flags_one_of_two_equally_likely_logos():
    drawing = "##KESTREL\n\nHelen Brooks\nArchitect\n(503) 555-0119\n\n##ZENTRIX"

    assert parse_drawing(drawing).company.confidence < REVIEW_THRESHOLD


def test_flags_text_that_was_hard_to_read():
    boxes = build_boxes("#Helen Brooks\nArchitect", confidence=0.7)

    assert parse_card(boxes).full_name.confidence < REVIEW_THRESHOLD


def test_trusts_nothing_on_a_page_that_is_not_a_card():
    fields = parse_drawing("##Emergency Exit\nKeep this door closed\nat all times")

    assert max(field.confidence for _, field in fields) < REVIEW_THRESHOLD


def test_does_not_join_lines_from_two_sides():
    boxes = [*build_boxes("12 Mill Road"), *build_boxes("\n\nHelen Brooks", page_index=1)]

    assert parse_card(boxes).address.value == "12 Mill Road"


@settings(derandomize=True, max_examples=300, deadline=None)
@given(st.lists(st.tuples(FRAGMENTS, st.sampled_from(["", " ", "   ", "\n"])), max_size=25))
def test_any_text_gives_values_that_are_trimmed_and_not_blank(fragments):
    fields = parse_drawing("".join(text + gap for text, gap in fragments), region="US")

    values = [field.value for _, field in fields if isinstance(field.value, str)]
    for value in [*values, *fields.phones.value, *fields.emails.value]:
        assert value
        assert value == value.strip()


def test_offers_the_other_script_of_a_bilingual_name_as_an_alternative():
    name = parse_drawing(
        "#王建國 Jason Wang\n業務經理 Sales Manager\njason@hongda.com.tw"
    ).full_name

    assert (name.value, name.alternatives) == ("Jason Wang", ["王建國"])


def test_removes_honorifics_and_credentials_from_a_name():
    assert parse_drawing("Prof. Dr. Ines Brandl PhD, MSc").full_name.value == "Ines Brandl"


def test_joins_a_street_and_a_town_at_the_two_ends_of_a_line():
    address = parse_drawing("40 Quarry Avenue                  Tulsa, OK 74103").address

    assert address.value == "40 Quarry Avenue, Tulsa, OK 74103"


def test_ignores_text_past_what_a_card_can_hold():
    assert parse_drawing("Terms apply\n" * MAX_BOX_COUNT + "jo@acme.com").emails.value == []
