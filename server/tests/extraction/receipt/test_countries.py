import tomllib
from pathlib import Path

import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import parse_text

RECEIPTS = tomllib.loads(Path(__file__).with_name("countries.toml").read_text(encoding="utf-8"))
FIELD_NAMES = ("merchant", "date", "total", "currency", "tax", "payment_method")


@pytest.mark.parametrize("region", [None, "US", "DE"])
@pytest.mark.parametrize("country", RECEIPTS)
def test_reads_every_field_whatever_the_region_hint(country, region):
    receipt = RECEIPTS[country]

    fields = parse_text(receipt["text"], region)

    actual = {name: getattr(fields, name).value for name in FIELD_NAMES}
    assert actual == {name: receipt.get(name) for name in FIELD_NAMES}


@pytest.mark.parametrize("country", RECEIPTS)
def test_reads_the_amount_of_every_item(country):
    items = parse_text(RECEIPTS[country]["text"]).items.value

    assert [item.amount for item in items] == RECEIPTS[country]["item_amounts"]


@pytest.mark.parametrize("country", RECEIPTS)
def test_is_certain_of_a_total_that_adds_up(country):
    assert parse_text(RECEIPTS[country]["text"]).total.confidence >= REVIEW_THRESHOLD
