import json

from click.testing import CliRunner

from sliprow.cli import main
from tests.extraction.samples import SAMPLE_DIRECTORY

CARD_PATH = str(SAMPLE_DIRECTORY / "card-architect.jpg")


def run_extract(*files):
    result = CliRunner().invoke(main, ["extract", "--kind", "card", *files])
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_prints_the_fields_of_a_file():
    [line] = run_extract(CARD_PATH)

    assert (line["file"], line["fields"]["fullName"]["value"]) == (CARD_PATH, "Maya Okafor")


def test_prints_an_error_for_each_unusable_file_and_continues(tmp_path):
    lines = run_extract(str(tmp_path / "missing.jpg"), __file__)

    assert [line["error"]["code"] for line in lines] == ["file_unreadable", "not_an_image"]
