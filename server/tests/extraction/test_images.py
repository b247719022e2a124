from contextlib import suppress
from io import BytesIO

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from sliprow.extraction import images
from sliprow.extraction.images import ImageError, decode_image, encode_jpeg
from tests.extraction.samples import encode_image

Transpose = Image.Transpose
STORED_TRANSPOSE_BY_ORIENTATION = {
    2: Transpose.FLIP_LEFT_RIGHT,
    3: Transpose.ROTATE_180,
    4: Transpose.FLIP_TOP_BOTTOM,
    5: Transpose.TRANSPOSE,
    6: Transpose.ROTATE_90,
    7: Transpose.TRANSVERSE,
    8: Transpose.ROTATE_270,
}


def create_marked_image(width=128, height=64):
    """Return a white image whose top left quarter is dark grey."""
    image = Image.new("RGB", (width, height), "white")
    image.paste((60, 60, 60), (0, 0, width // 2, height // 2))
    return image


def measure_difference(actual, expected):
    assert actual.size == expected.size
    return np.abs(np.asarray(actual, float) - np.asarray(expected, float)).mean()


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif.tobytes()


def create_pdf(page_count):
    page = create_marked_image()
    return encode_image(page, "PDF", save_all=True, append_images=[page] * (page_count - 1))


def get_error_code(content):
    with pytest.raises(ImageError) as error:
        decode_image(content)
    return error.value.code


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        *[("JPEG", mode) for mode in ("RGB", "L", "CMYK")],
        *[("PNG", mode) for mode in ("RGB", "RGBA", "L", "LA", "P")],
        *[(image_format, "RGB") for image_format in ("WEBP", "HEIF", "AVIF", "GIF", "BMP", "TIFF")],
    ],
)
def test_decodes_every_format_to_the_same_pixels(image_format, mode):
    content = encode_image(create_marked_image().convert(mode), image_format)

    assert measure_difference(decode_image(content), create_marked_image()) < 5


def test_scales_16_bit_samples():
    samples = np.asarray(create_marked_image().convert("L"), np.uint16) * 257

    decoded = decode_image(encode_image(Image.fromarray(samples)))

    assert measure_difference(decoded, create_marked_image()) < 1


def test_fills_transparency_with_white():
    transparent_black = Image.new("RGBA", (8, 8), (0, 0, 0, 0))

    assert decode_image(encode_image(transparent_black)).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
@pytest.mark.parametrize(("orientation", "transpose"), STORED_TRANSPOSE_BY_ORIENTATION.items())
def test_applies_exif_orientation(image_format, orientation, transpose):
    stored = create_marked_image().transpose(transpose)
    content = encode_image(stored, image_format, exif=create_exif(orientation))

    assert measure_difference(decode_image(content), create_marked_image()) < 5


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_applies_exif_orientation_to_an_image_that_it_scales_down(image_format):
    stored = create_marked_image(4000, 3000).transpose(Transpose.ROTATE_90)
    content = encode_image(stored, image_format, exif=create_exif(6))

    assert measure_difference(decode_image(content), create_marked_image(2000, 1500)) < 1


def test_stacks_the_pages_of_a_pdf():
    assert decode_image(create_pdf(page_count=3)).size == (1400, 3 * 700)


def test_encodes_a_jpeg_without_metadata():
    content = encode_image(create_marked_image(), "JPEG", exif=create_exif(1), comment=b"home")

    encoded = encode_jpeg(decode_image(content))

    assert not Image.open(BytesIO(encoded)).getexif()
    assert b"home" not in encoded


def test_rejects_an_empty_file():
    assert get_error_code(b"") == "file_empty"


@pytest.mark.parametrize(
    "content",
    [b"Total 18.40", b"%PDF-1.7 damaged", encode_image(create_marked_image(), "JPEG")[:-60]],
    ids=["text", "damaged PDF", "truncated JPEG"],
)
def test_rejects_a_file_that_is_not_an_image(content):
    assert get_error_code(content) == "not_an_image"


def test_rejects_a_file_past_the_size_limit():
    assert get_error_code(bytes(images.MAX_FILE_BYTES + 1)) == "file_too_large"


def test_rejects_a_pdf_past_the_page_limit():
    assert get_error_code(create_pdf(images.MAX_PDF_PAGES + 1)) == "file_too_large"


@pytest.mark.parametrize("side", [7_300, 14_000])
def test_rejects_an_image_past_the_pixel_limit(side):
    assert get_error_code(encode_image(Image.new("1", (side, side)))) == "too_many_pixels"


@pytest.mark.filterwarnings("ignore:.*:UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", [*images.IMAGE_FORMATS, "PDF"])
@settings(derandomize=True, max_examples=25, deadline=None)
@given(changes=st.dictionaries(st.integers(0, 300), st.integers(0, 255), min_size=1, max_size=4))
def test_a_corrupted_file_decodes_or_raises_a_typed_error(image_format, changes):
    content = bytearray(encode_image(create_marked_image(), image_format, exif=create_exif(6)))
    for index, byte in changes.items():
        content[index % len(content)] = byte

    with suppress(ImageError):
        assert decode_image(bytes(content)).mode == "RGB"
