"""The name, the title and the company. `layouts.py` explains the drawings."""

import pytest

from tests.extraction.card.drawing import parse_drawing

NAMES = {
    "credentials without a comma": ("#Engr. Chinedu Okafor FNSE\nDirector", "Chinedu Okafor"),
    "unlisted credentials": ("#Amy Lund, FNP-C\nNurse Practitioner", "Amy Lund"),
    "pronouns": ("Wendy Ho (she/her)\nSales Manager", "Wendy Ho"),
    "an honorific after the name": ("#NGUYEN VAN AN (Mr.)\nDeputy Director", "NGUYEN VAN AN"),
    "a label": ("Name: Ben Harris\nTitle: Store Manager", "Ben Harris"),
    "Chinese after English": ("#Wei Tan 陈伟明\nEngineer\nwei.tan@lion.sg", "Wei Tan"),
    "a business's mailbox": (
        "##Al Noor\nTravels & Tours\n\nHassan Ali\nManager\nalnoor.travels@gmail.com",
        "Hassan Ali",
    ),
}
TITLES = {
    "below credentials": ("#Helen Brooks\nBA LLB (Wits)\nConveyancer", "Conveyancer"),
    "wrapped before its noun": ("#Helen Brooks\nMarketing\nManager", "Marketing Manager"),
    "wrapped after its function": (
        "#Helen Brooks\nDirector of Business\nDevelopment",
        "Director of Business Development",
    ),
    "unlisted, a line below the name": ("#Helen Brooks\n\nFarrier", "Farrier"),
    "containing 'at'": ("#Helen Brooks\nAttorney at Law", "Attorney at Law"),
    "before a licence number": ("#Andre Silva\nCorretor - CRECI 123456", "Corretor"),
    "before the company": ("Kate Lee\nCo-Founder, Mosaic\nkate@mosaic.app", "Co-Founder"),
}
COMPANIES = {
    "above a list of services": (
        "##BOSMAN & NAIDOO\nAttorneys | Notaries | Conveyancers\n\nHelen Brooks\nPartner",
        "BOSMAN & NAIDOO",
    ),
    "below a monogram": ("Helen Brooks\nCEO\n\n##FL\nFenwick Labs", "Fenwick Labs"),
    "above a tagline": (
        "Helen Brooks\nCEO\n\n##GREENLINE\neco friendly packaging",
        "GREENLINE",
    ),
    "before a registration number": ("#OKAFOR FOODS LTD RC 1045672", "OKAFOR FOODS LTD"),
    "before its address": ("Ferrotec S.p.A. - Via Verdi 12 - 20100 Milano", "Ferrotec S.p.A."),
    "in two sizes that spell the domain": (
        "Helen Brooks\nCEO\n\n##Malabar\n#Spices\nhelen@malabarspices.in",
        "Malabar Spices",
    ),
    "beside a legal notice": (
        "Summit Wealth Management\n\nSecurities offered through Keystone LLC, Member SIPC\n"
        "paul@summitwm.com",
        "Summit Wealth Management",
    ),
    "none, with a personal domain": ("#Zoe Martin\nDesigner\nzoe@zoemartin.com", None),
}


@pytest.mark.parametrize(("drawing", "expected"), NAMES.values(), ids=NAMES.keys())
def test_reads_the_name(drawing, expected):
    assert parse_drawing(drawing).full_name.value == expected


@pytest.mark.parametrize(("drawing", "expected"), TITLES.values(), ids=TITLES.keys())
def test_reads_the_title(drawing, expected):
    assert parse_drawing(drawing).title.value == expected


@pytest.mark.parametrize(("drawing", "expected"), COMPANIES.values(), ids=COMPANIES.keys())
def test_reads_the_company(drawing, expected):
    assert parse_drawing(drawing).company.value == expected
