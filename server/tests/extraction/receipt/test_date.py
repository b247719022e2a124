import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from sliprow.extraction.text_box import merge_bounding_boxes
from tests.extraction.receipt.printing import parse_text, print_boxes


def read_date(text, region=None, **options):
    return parse_text(f"{text} / Total|5.00", region, **options).date


@pytest.mark.parametrize(
    "printed",
    [
        "2026-10-23",
        "23.10.26",
        "23. 10. 2026",
        "10/23/2026 2:05 PM",
        "23/10/202614:05",
        "23.10.261405",
        "23 Oct'26 14:05",
        "23OCT2026",
        "23 0ct 2026",
        "October 23rd, 2026",
        "Fri Oct 23 14:05:11 2026",
        "23 de octubre de 2026",
        "23 października 2026",
        "23 Ekim 2026",
        "Ngày 23 tháng 10 năm 2026",
        "2026年10月23日",
        "令和8年10月23日",
        "115/10/23",
        "23/10/2569",
        "20261023",
        "23/1O/2026",
    ],
)
def test_reads_each_way_of_printing_a_date(printed):
    assert read_date(printed).value == "2026-10-23"


@pytest.mark.parametrize(
    "printed", ["Tel 01.45.10.07.27", "31/02/2026", "1 May 7.00", "2031-01-01"]
)
def test_ignores_what_cannot_be_the_purchase_date(printed):
    assert read_date(printed).value is None


def test_accepts_tomorrow_because_of_time_zones():
    assert read_date("2026-12-02").value == "2026-12-02"


@pytest.mark.parametrize(
    ("sign", "expected"),
    [
        ("Dayton, OH 45402", "2026-03-04"),
        ("Tel +44 20 7946 0018", "2026-04-03"),
        ("Total £5.00", "2026-04-03"),
        ("www.corner.com.au", "2026-04-03"),
    ],
)
@pytest.mark.parametrize("region", [None, "US", "FR"])
def test_a_printed_country_decides_the_order(sign, expected, region):
    assert read_date(f"Corner Shop / {sign} / 03/04/2026 14:05", region).value == expected


def test_the_order_of_a_printed_country_is_certain():
    assert read_date("Dayton, OH 45402 / 03/04/2026").confidence >= REVIEW_THRESHOLD


def test_the_order_is_flagged_where_tills_print_both():
    assert read_date("Toronto ON M5G 1M7 / 03/04/2026", "CA").confidence < REVIEW_THRESHOLD


def test_a_second_print_of_the_date_settles_the_order():
    date = read_date("03/04/2026 / Total 5.00 / 2026-04-03 14:05", "US")

    assert (date.value, date.confidence >= REVIEW_THRESHOLD) == ("2026-04-03", True)


def test_a_date_that_is_valid_only_in_an_unusual_order_is_flagged():
    assert read_date("Dayton, OH 45402 / 12/03/28").confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize(
    "text",
    [
        "Return by 06/30/2026 / 05/31/2026",
        "Due date: June 30, 2026|Invoice date: May 31, 2026",
        "Offer valid until / 06/30/2026 / Date 05/31/2026",
    ],
)
def test_prefers_the_purchase_date_to_a_deadline(text):
    assert read_date(text, "US").value == "2026-05-31"


def test_two_equally_likely_dates_are_flagged():
    date = read_date("2026-05-30 10:00 / 2026-05-31 10:00")

    assert (date.alternatives, date.confidence < REVIEW_THRESHOLD) == (["2026-05-31"], True)


def test_a_poorly_read_date_is_flagged():
    assert read_date("2026-05-30 10:00", confidence=0.7).confidence < REVIEW_THRESHOLD


def test_the_bounding_box_is_the_dates_own_cell():
    text = "Order 1234|2026-05-30"

    assert read_date(text).bounding_box == merge_bounding_boxes(
        print_boxes(f"{text} / Total|5.00")[1:2]
    )


@pytest.mark.parametrize(
    "printed",
    [
        "03114/2026 14:15",
        "03/14126 14:15",
        "03/14 2026 14:15",
        "0314/26 14:15",
        "03,/14/2026",
        "447103/14/26 14:15",
        "14,03,2026 14:15",
        "DATE 031426",
        "Sat Mar 14 14:15:22 EDT 2026",
        "SATMARCH14,2026",
        "Nar 14, 2026",
    ],
)
def test_reads_a_date_with_misread_or_missing_separators_and_letters(printed):
    assert parse_text(f"Total|10.80 / {printed}", "US").date.value == "2026-03-14"


def test_a_date_without_a_year_is_the_latest_such_day_and_flagged():
    field = parse_text("Total|10.80 / Date 12/17 11:46", "US").date

    assert (field.value, field.confidence < REVIEW_THRESHOLD) == ("2025-12-17", True)
