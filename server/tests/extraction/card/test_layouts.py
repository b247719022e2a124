import pytest

from tests.extraction.card.drawing import parse_drawing
from tests.extraction.card.layouts import LAYOUTS


@pytest.mark.parametrize(("drawing", "expected"), LAYOUTS.values(), ids=LAYOUTS.keys())
def test_reads_every_field_of_the_layout(drawing, expected):
    fields = parse_drawing(drawing, region="US").model_dump()

    assert {name: field["value"] for name, field in fields.items() if field["value"]} == expected
