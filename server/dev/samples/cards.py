"""Business cards of invented people."""

from PIL import Image, ImageDraw, ImageFont

CARD_SIZE = (875, 500)


def _create_card(size: tuple[int, int], colour: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    card = Image.new("RGBA", size)
    draw = ImageDraw.Draw(card)
    draw.rounded_rectangle((0, 0, size[0] - 1, size[1] - 1), 14, colour)
    return card, draw


def _load_font(style: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(f"Liberation{style}.ttf", size)


def print_architect_card() -> Image.Image:
    card, draw = _create_card(CARD_SIZE, "#FAF7F0")
    draw.polygon([(64, 104), (92, 52), (120, 104)], "#B4532A")
    draw.text((138, 62), "Northlight Architects", "#22303C", _load_font("Serif-Bold", 36))
    draw.text((64, 172), "Maya Okafor", "#22303C", _load_font("Sans-Bold", 54))
    draw.text((64, 238), "Principal Architect", "#B4532A", _load_font("Sans-Regular", 28))
    draw.line((64, 310, 811, 310), "#D9D2C3", 2)
    small = _load_font("Sans-Regular", 24)
    contacts = "M (415) 555-0134\nF (415) 555-0199\nmaya@northlight.example"
    draw.multiline_text((64, 338), contacts, "#3C4853", small, spacing=14)
    address = "210 Harbor Street, Suite 4\nSan Francisco, CA 94107\nwww.northlight.example"
    draw.multiline_text((500, 338), address, "#3C4853", small, spacing=14)
    return card


def print_roaster_card_front() -> Image.Image:
    card, draw = _create_card((500, 875), "#1F3A34")
    draw.ellipse((190, 150, 310, 270), outline="#E2B866", width=6)
    draw.arc((215, 150, 345, 270), 120, 240, "#E2B866", 6)
    draw.text((250, 330), "Fernhill Roasters Ltd", "#E2B866", _load_font("Serif-Bold", 40), "ma")
    draw.text((250, 600), "Tomas Reyes", "#FFFFFF", _load_font("Sans-Bold", 42), "ma")
    draw.text((250, 660), "Head of Wholesale", "#CFE0DA", _load_font("Sans-Regular", 27), "ma")
    return card


def print_roaster_card_back() -> Image.Image:
    card, draw = _create_card((500, 875), "#F3EEE2")
    text = (
        "+44 20 7946 0018\ntomas@fernhill.example\nwww.fernhill.example\n\n"
        "8 Cooper Lane\nLondon E2 7DP"
    )
    font = _load_font("Sans-Regular", 29)
    draw.multiline_text((250, 437), text, "#1F3A34", font, "mm", spacing=22, align="center")
    return card
