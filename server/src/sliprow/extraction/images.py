"""Decodes an uploaded file into one upright RGB image of bounded size."""

import math
import threading
from io import BytesIO
from typing import Literal

import pillow_heif
import pypdfium2
from PIL import Image, ImageOps
from PIL.ExifTags import Base

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_SOURCE_PIXELS = 52_000_000
MAX_PDF_PAGES = 5
MAX_DECODED_PIXELS = 8_000_000
"""Larger images are scaled down; more pixels do not improve recognition."""
MAX_DECODED_SIDE = 20_000
REDUCED_BAND_HEIGHT = 256
PDF_PAGE_WIDTH = 1400
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "BMP", "TIFF")

ImageErrorCode = Literal["file_empty", "file_too_large", "not_an_image", "too_many_pixels"]

pillow_heif.register_heif_opener()

# PDFium is not thread-safe, even across separate documents.
_pdfium_lock = threading.Lock()


class ImageError(Exception):
    """The file cannot be used as an image; `code` is the API's error code."""

    def __init__(self, code: ImageErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def decode_image(content: bytes) -> Image.Image:
    """Return `content` as it is displayed: EXIF orientation applied, transparency filled in.

    The pages of a PDF are stacked from top to bottom, so that every upload is one image.
    Raises `ImageError`; every limit is checked before any pixel is decoded.
    """
    if not content:
        raise ImageError("file_empty", "The file is empty.")
    if len(content) > MAX_FILE_BYTES:
        raise ImageError("file_too_large", f"The file is larger than {MAX_FILE_BYTES >> 20} MB.")
    return _render_pdf(content) if content.startswith(b"%PDF-") else _decode_bitmap(content)


def encode_jpeg(image: Image.Image, quality: int = 90) -> bytes:
    """Return `image` as a JPEG without metadata, so that no location leaves with it."""
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality, comment=b"")
    return buffer.getvalue()


def _compute_scale(width: float, height: float) -> float:
    """Return the largest factor that keeps `width` x `height` within the decoded limits."""
    return min(
        math.sqrt(MAX_DECODED_PIXELS / (width * height)), MAX_DECODED_SIDE / max(width, height)
    )


def _decode_bitmap(content: bytes) -> Image.Image:
    too_many_pixels = ImageError(
        "too_many_pixels", f"The image has more than {MAX_SOURCE_PIXELS // 10**6} megapixels."
    )
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_SOURCE_PIXELS:
            raise too_many_pixels
        image = _scale_down(image)
        ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise ImageError("not_an_image", "The file is not a readable image or PDF.") from error


def _scale_down(image: Image.Image) -> Image.Image:
    """Shrink by a whole factor, which is both the sharpest and the cheapest way."""
    factor = _compute_reduction(image)
    if factor == 1:
        return image
    # For a JPEG, this makes the decoder itself skip resolution, which saves time and memory.
    image.draft(None, (max(1, image.width // factor), max(1, image.height // factor)))
    image.load()
    scaled = _reduce_in_bands(image, _compute_reduction(image))
    scaled.getexif()[Base.Orientation] = image.getexif().get(Base.Orientation, 1)
    return scaled


def _compute_reduction(image: Image.Image) -> int:
    return math.ceil(1 / _compute_scale(image.width, image.height))


def _reduce_in_bands(image: Image.Image, factor: int) -> Image.Image:
    """Convert and shrink one band at a time, which avoids a second copy at full size."""
    reduced = Image.new("RGB", (math.ceil(image.width / factor), math.ceil(image.height / factor)))
    band_height = REDUCED_BAND_HEIGHT * factor
    for top in range(0, image.height, band_height):
        band = image.crop((0, top, image.width, min(image.height, top + band_height)))
        reduced.paste(_convert_to_rgb(band).reduce(factor), (0, top // factor))
    return reduced


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # Pillow clips 16-bit samples to 255 instead of scaling them.
        return image.convert("I").point(lambda sample: sample / 257).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _render_pdf(content: bytes) -> Image.Image:
    try:
        with _pdfium_lock, pypdfium2.PdfDocument(content) as document:
            pages = _render_pages(document)
    except pypdfium2.PdfiumError as error:
        raise ImageError("not_an_image", "The PDF is damaged or needs a password.") from error
    size = (max(page.width for page in pages), sum(page.height for page in pages))
    stacked = Image.new("RGB", size, "white")
    top = 0
    for page in pages:
        stacked.paste(page, (0, top))
        top += page.height
    return stacked


def _render_pages(document: pypdfium2.PdfDocument) -> list[Image.Image]:
    if len(document) > MAX_PDF_PAGES:
        raise ImageError("file_too_large", f"The PDF has more than {MAX_PDF_PAGES} pages.")
    sizes = [document.get_page_size(index) for index in range(len(document))]
    if not sizes or min(min(size) for size in sizes) < 1:
        raise ImageError("not_an_image", "The PDF has no page with an area.")
    width = max(size[0] for size in sizes)
    height = sum(size[1] for size in sizes)
    # Each page's size is rounded up to whole pixels, which must not take the sum over the limit.
    scale = min(PDF_PAGE_WIDTH / width, 0.99 * _compute_scale(width, height))
    return [page.render(scale=scale).to_pil().convert("RGB") for page in document]
