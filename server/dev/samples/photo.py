"""Makes a flat drawing look like paper photographed on a table."""

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

Colour = tuple[int, int, int]

OAK: Colour = (176, 132, 88)
WALNUT: Colour = (104, 72, 52)
SLATE: Colour = (84, 92, 102)


def photograph_paper(paper: Image.Image, table: Colour, tilt_degrees: float) -> Image.Image:
    """Return the RGBA image `paper` on a table, with perspective, a shadow and uneven light."""
    random = np.random.default_rng(paper.height)
    margin = round(paper.width * 0.13)
    size = (paper.width + 2 * margin, paper.height + 2 * margin)
    layer = Image.new("RGBA", size, (*table, 0))
    layer.paste(paper, (margin, margin))
    layer = _apply_perspective(layer).rotate(tilt_degrees, Image.Resampling.BICUBIC)

    scene = _draw_table(size, table, random)
    shadow = layer.getchannel("A").filter(ImageFilter.GaussianBlur(12)).point(lambda a: a * 0.55)
    scene.paste("black", (5, 11), shadow)
    scene.paste(layer, mask=layer)

    falloff = np.linspace(1.0, 0.9, size[1])[:, None] * np.linspace(1.0, 0.96, size[0])
    light = falloff + 0.012 * _generate_noise(size, (4, 9), random)
    pixels = np.asarray(scene) * light[:, :, None] + random.normal(0, 1.0, (size[1], size[0], 1))
    photo = Image.fromarray(np.clip(pixels, 0, 255).astype(np.uint8))
    return photo.filter(ImageFilter.GaussianBlur(0.5))


def _generate_noise(
    size: tuple[int, int], cell_counts: tuple[int, int], random: np.random.Generator
) -> NDArray[np.float64]:
    cells = random.normal(0, 1, cell_counts[::-1])
    return np.asarray(cv2.resize(cells, size, interpolation=cv2.INTER_CUBIC), np.float64)


def _draw_table(size: tuple[int, int], colour: Colour, random: np.random.Generator) -> Image.Image:
    broad_grain = _generate_noise(size, (24, 3), random)
    fine_grain = _generate_noise(size, (260, 7), random)
    pixels = (1 + 0.04 * broad_grain + 0.035 * fine_grain)[:, :, None] * np.array(colour)
    return Image.fromarray(np.clip(pixels, 0, 255).astype(np.uint8))


def _apply_perspective(layer: Image.Image) -> Image.Image:
    width, height = layer.size
    overshoot = width * 0.018
    source_corners = (-overshoot, 0, 0, height, width, height, width + overshoot, 0)
    return layer.transform(
        layer.size, Image.Transform.QUAD, source_corners, Image.Resampling.BICUBIC
    )
