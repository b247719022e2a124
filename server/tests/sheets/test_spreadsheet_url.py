import pytest

from sliprow.errors import ApiError
from sliprow.sheets.spreadsheet_url import parse_spreadsheet_id

ID = "1aB-cD_eF2gH3iJ4kL5mN6oP7qR8sT9uV0wXyZabcdef"


@pytest.mark.parametrize(
    "link",
    [
        ID,
        f"  {ID}\n",
        f"https://docs.google.com/spreadsheets/d/{ID}",
        f"docs.google.com/spreadsheets/d/{ID}/edit",
        f"https://docs.google.com/spreadsheets/d/{ID}/edit?usp=sharing",
        f"https://docs.google.com/spreadsheets/d/{ID}/edit#gid=0",
        f"https://docs.google.com/spreadsheets/u/1/d/{ID}/edit",
        f"https://docs.google.com/a/example.com/spreadsheets/d/{ID}/edit",
        f"https://drive.google.com/open?id={ID}&usp=drive_fs",
        f"http://localhost:8001/spreadsheets/d/{ID}/edit",
    ],
)
def test_each_link_form_gives_the_id(link):
    assert parse_spreadsheet_id(link) == ID


@pytest.mark.parametrize(
    ("link", "expected_code"),
    [
        (
            f"https://docs.google.com/spreadsheets/d/e/2PACX-{ID}/pubhtml",
            "spreadsheet_link_published",
        ),
        (f"https://docs.google.com/document/d/{ID}/edit", "spreadsheet_link_invalid"),
        ("my budget", "spreadsheet_link_invalid"),
        ("", "spreadsheet_link_invalid"),
    ],
)
def test_other_links_are_refused(link, expected_code):
    with pytest.raises(ApiError) as error:
        parse_spreadsheet_id(link)

    assert error.value.code == expected_code
