"""The generated images in the repository's dev/samples/."""

import json
from io import BytesIO
from pathlib import Path

from PIL import Image

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"
MANIFEST = json.loads((SAMPLE_DIRECTORY / "manifest.json").read_text(encoding="utf-8"))


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def open_sample(name):
    return Image.open(SAMPLE_DIRECTORY / name)


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
