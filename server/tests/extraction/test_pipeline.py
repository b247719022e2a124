"""Real OCR, from a file to its fields."""

import pytest
from PIL import Image, ImageDraw, ImageFont

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.samples import MANIFEST, encode_image, open_sample, read_sample


def get_values(fields):
    return {name: field["value"] for name, field in fields.model_dump().items()}


def list_trusted_fields(fields):
    return [name for name, field in fields if field.confidence >= REVIEW_THRESHOLD]


def print_rows(rows, row_height=36):
    image = Image.new("RGB", (600, row_height * (len(rows) + 2)), "white")
    draw, font = ImageDraw.Draw(image), ImageFont.load_default(24)
    for index, (label, amount) in enumerate(rows, start=1):
        draw.text((40, index * row_height), label, "black", font)
        draw.text((560, index * row_height), amount, "black", font, "ra")
    return image


@pytest.mark.parametrize("sample", MANIFEST, ids=lambda sample: sample["files"][0])
def test_reads_every_field_of_the_sample(pipeline, sample):
    files = [read_sample(name) for name in sample["files"]]

    assert get_values(pipeline.extract_fields(files, sample["kind"], "US")) == sample["fields"]


def test_locates_a_field_on_the_photo_that_shows_it(pipeline):
    files = [read_sample("receipt-hardware-1.jpg"), read_sample("receipt-hardware-2.jpg")]

    fields = pipeline.extract_fields(files, "receipt")

    assert fields.merchant.bounding_box.page_index == 0
    assert fields.total.bounding_box.page_index == 1


@pytest.mark.parametrize(
    ("degrees", "expected_centre"), [(90, (0.66, 0.23)), (180, (0.23, 0.34)), (270, (0.34, 0.77))]
)
def test_reads_and_locates_the_total_of_a_turned_photo(pipeline, degrees, expected_centre):
    photo = open_sample("receipt-cafe.jpg").rotate(degrees, expand=True)

    total = pipeline.extract_fields([encode_image(photo, "JPEG")], "receipt").total

    box = total.bounding_box
    assert total.value == "18.40"
    assert (box.x + box.width / 2, box.y + box.height / 2) == pytest.approx(
        expected_centre, abs=0.03
    )


@pytest.mark.parametrize("degrees", [6, 105])
def test_reads_a_tilted_photo(pipeline, degrees):
    photo = open_sample("receipt-cafe.jpg").rotate(degrees, Image.Resampling.BICUBIC, expand=True)

    assert pipeline.extract_fields([encode_image(photo)], "receipt").total.value == "18.40"


def test_reads_a_photo_of_48_megapixels(pipeline):
    photo = open_sample("receipt-cafe.jpg").resize((6000, 8000), Image.Resampling.BILINEAR)

    assert pipeline.extract_fields([encode_image(photo, "JPEG")], "receipt").total.value == "18.40"


def test_reads_each_line_of_a_receipt_ten_times_as_tall_as_wide_once(pipeline):
    rows = [("Corner Market", ""), *[("Apple", "1.25")] * 80, ("TOTAL", "$100.00")]
    receipt = print_rows(rows, row_height=72)

    fields = pipeline.extract_fields([encode_image(receipt)], "receipt")

    assert (fields.total.value, len(fields.items.value)) == ("100.00", 80)


@pytest.mark.parametrize("kind", ["receipt", "card"])
@pytest.mark.parametrize(
    "image",
    [Image.radial_gradient("L"), Image.new("RGB", (1, 1)), Image.new("RGB", (30_000, 1))],
    ids=["no text", "one pixel", "one row of pixels"],
)
def test_an_image_without_text_gives_empty_fields(pipeline, kind, image):
    fields = pipeline.extract_fields([encode_image(image)], kind)

    assert not any(get_values(fields).values())


def test_flags_every_field_of_a_page_that_is_mostly_unreadable(pipeline):
    # Mirror writing stands in for an unknown script, which would need a font.
    unreadable = print_rows([("Weekly grocery delivery charge", "")] * 6)
    page = Image.new("RGB", (600, 500), "white")
    page.paste(unreadable.transpose(Image.Transpose.FLIP_LEFT_RIGHT))
    page.paste(print_rows([("Subtotal", "9.00"), ("TOTAL", "$9.00"), ("Cash", "9.00")]), (0, 300))

    fields = pipeline.extract_fields([encode_image(page)], "receipt")

    assert list_trusted_fields(fields) == []


def test_stops_at_its_deadline(pipeline):
    with pytest.raises(TimeoutError):
        pipeline.extract_fields([read_sample("receipt-cafe.jpg")], "receipt", deadline=0)
