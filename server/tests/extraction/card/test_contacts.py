import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.card.drawing import parse_drawing


@pytest.mark.parametrize(
    "printed",
    [
        "Jo.Lind@Acme.com",
        "E: jo.lind@acme.com",
        "E. jo.lind@acme.com",
        "Emailjo.lind@acme.com",
        "jo.lind @ acme.com",
        "jo. lind@acme. com",
        "jo.lind@acme,com",
        "jo.lind@acmecom",
        "jo.lind@acme.corn",
        "✉ jo.lind@acme.com.",
    ],
)
def test_repairs_an_email_address(printed):
    assert parse_drawing(printed).emails.value == ["jo.lind@acme.com"]


@pytest.mark.parametrize("email", ["Erik@acme.com", "Erik.lind@acme.com", "email@acme.com"])
def test_keeps_a_mailbox_that_starts_like_a_label(email):
    assert parse_drawing(email).emails.value == [email.lower()]


def test_flags_an_email_whose_domain_is_one_letter_off_the_website():
    assert parse_drawing("jo@acrne.com\nwww.acrme.com").emails.confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize("printed", ["WWW.ACME.COM", "www acme com", "Web: www.acme,com"])
def test_repairs_a_website(printed):
    assert parse_drawing(printed).website.value == "www.acme.com"


@pytest.mark.parametrize("printed", ["Ravi Shah, B.Com", "Acme Trading.Co", "@acme.design"])
def test_does_not_take_an_abbreviation_or_a_handle_for_a_website(printed):
    assert parse_drawing(printed).website.value is None


def test_offers_the_email_domain_when_no_website_is_printed():
    website = parse_drawing("jo@acme.com").website

    assert (website.value, website.alternatives) == (None, ["acme.com"])


@pytest.mark.parametrize(
    "printed",
    [
        "+49 (0)30 901820",
        "0049 30 901820",
        "(+49) 30 / 90 18 20",
        "030/901820\njo@acme.de",
        "030 901820\nAlexanderplatz 1, 10178 Berlin",
        "O3O 9O182O\nDeutschland",
    ],
)
def test_the_country_of_the_card_outranks_the_region_hint(printed):
    assert parse_drawing(printed, region="GB").phones.value == ["+4930901820"]


def test_the_region_hint_applies_when_the_card_names_no_country():
    assert parse_drawing("020 7946 0018", region="GB").phones.value == ["+442079460018"]


def test_keeps_and_flags_a_number_of_an_unknown_country():
    phones = parse_drawing("020 7946 0018").phones

    assert phones.value == ["020 7946 0018"]
    assert phones.confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize(
    "printed",
    [
        "T 617 555 0164 F 617 555 0165",
        "Fax: 617 555 0165 Tel: 617 555 0164",
        "617 555 0165 (fax) 617 555 0164",
        "Tel. No. 617 555 0164\nFax No. 617 555 0165",
    ],
)
def test_offers_a_fax_number_only_as_an_alternative(printed):
    phones = parse_drawing(printed, region="US").phones

    assert (phones.value, phones.alternatives) == (["+16175550164"], ["+16175550165"])


@pytest.mark.parametrize("separator", [" ", " / ", "/", " - ", ", "])
def test_separates_two_numbers_in_one_line(separator):
    phones = parse_drawing(f"(617) 555-0164{separator}617 555 0165", region="US").phones

    assert phones.value == ["+16175550164", "+16175550165"]


@pytest.mark.parametrize(
    "printed",
    [
        "VAT No. 123 4567 89",
        "NMLS #1234567",
        "PO Box 1234567",
        "9.00 - 17.30",
        "Salem, OR 97301-1234",
    ],
)
def test_does_not_take_another_number_for_a_phone(printed):
    assert parse_drawing(printed, region="US").phones.value == []
