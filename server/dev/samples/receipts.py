"""Receipts of invented shops, as a thermal printer and an invoicing program would print them."""

from collections.abc import Sequence
from dataclasses import dataclass

from PIL import Image, ImageDraw, ImageFont

PAPER_WIDTH = 600
SIDE_MARGIN = 38
TEAR_SIZE = 7
INK = (44, 44, 52)


@dataclass(frozen=True)
class Row:
    """One printed line: centred if it has no `right`, otherwise justified."""

    left: str
    right: str | None = None
    size: int = 24
    is_bold: bool = False


RULE = Row("-" * 36)
GAP = Row("", size=10)

Items = Sequence[tuple[str, int, str]]
"""Name, quantity and line total."""

CAFE_ITEMS = [("Flat White", 2, "9.00"), ("Almond Croissant", 1, "4.25"), ("Scone", 1, "3.75")]
BAKERY_ITEMS = [("Roggenbrot", 1, "3.90"), ("Laugenbrezel", 2, "2.20"), ("Espresso", 1, "1.70")]
HARDWARE_ITEMS = [
    ("Deck Screws 1 lb", 1, "11.49"),
    ("Wood Glue", 1, "6.79"),
    ("Sanding Block", 2, "7.98"),
    ("Masking Tape", 1, "5.29"),
    ("Exterior Primer", 1, "28.99"),
    ("Angled Brush", 1, "9.49"),
    ("Drop Cloth", 1, "12.99"),
    ("Work Gloves", 1, "8.99"),
    ("Brass Hinge", 4, "15.16"),
    ("Tape Measure", 1, "13.49"),
    ("Utility Knife", 1, "7.29"),
    ("Wall Anchors", 1, "4.64"),
]
INVOICE_ITEMS = [("Day desk, January", 1, "45.00"), ("Meeting room", 1, "30.00")]


def _list_items(items: Items, separator: str = ".") -> list[Row]:
    return [Row(f"{qty} x {name}", amount.replace(".", separator)) for name, qty, amount in items]


CAFE_ROWS = [
    Row("Juniper Lane Cafe", size=42, is_bold=True),
    Row("418 Alder Street"),
    Row("Sacramento, CA 95814"),
    Row("(916) 555-0142"),
    GAP,
    Row("Jan 8, 2027", "9:41 AM"),
    Row("Order 1047", "Server: Noor"),
    RULE,
    *_list_items(CAFE_ITEMS),
    RULE,
    Row("Subtotal", "17.00"),
    Row("Sales Tax 8.25%", "1.40"),
    Row("TOTAL", "$18.40", size=34, is_bold=True),
    GAP,
    Row("VISA ****4410", "18.40"),
    Row("Approved", "Auth 083512"),
    RULE,
    Row("Thank you, see you soon!"),
]

BAKERY_ROWS = [
    Row("Bäckerei Linde", size=44, is_bold=True),
    Row("Gartenstraße 12"),
    Row("79098 Freiburg"),
    Row("USt-IdNr. DE123456789"),
    GAP,
    Row("05.01.2027", "08:12 Uhr"),
    RULE,
    *_list_items(BAKERY_ITEMS, ","),
    RULE,
    Row("Summe", "7,80 €", size=34, is_bold=True),
    Row("Bar", "10,00 €"),
    Row("Rückgeld", "2,20 €"),
    GAP,
    Row("Netto", "7,29"),
    Row("MwSt 7%", "0,51"),
    RULE,
    Row("Vielen Dank für Ihren Einkauf"),
]

HARDWARE_TOP_ROWS = [
    Row("Millbrook Hardware", size=42, is_bold=True),
    Row("2750 Foundry Road"),
    Row("Dayton, OH 45402"),
    Row("(937) 555-0187"),
    GAP,
    Row("12/29/2026", "2:17 PM"),
    RULE,
    *_list_items(HARDWARE_ITEMS[:8]),
]

HARDWARE_BOTTOM_ROWS = [
    *_list_items(HARDWARE_ITEMS[8:]),
    RULE,
    Row("Subtotal", "132.59"),
    Row("Sales Tax 8%", "10.61"),
    Row("TOTAL", "$143.20", size=34, is_bold=True),
    GAP,
    Row("MASTERCARD ****2291", "143.20"),
    RULE,
    Row("Returns within 30 days"),
]

INVOICE_ROWS = [
    Row("Harbourside Workspace", "", size=34, is_bold=True),
    Row("14 Quay Parade, Bristol BS1 4DJ", "", size=16),
    Row("VAT No. GB 123 4567 89", "", size=16),
    GAP,
    Row("Receipt HW-20418", "Date: 6 January 2027", size=16),
    GAP,
    Row("Description", "Amount", size=16, is_bold=True),
    *(Row(name, f"£{amount}", size=16) for name, _, amount in INVOICE_ITEMS),
    GAP,
    Row("Subtotal", "£75.00", size=16),
    Row("VAT 20%", "£15.00", size=16),
    Row("Total", "£90.00", size=22, is_bold=True),
    GAP,
    Row("Paid by Visa ending 4410", "", size=16),
]


def print_receipt(rows: Sequence[Row]) -> Image.Image:
    """Return an RGBA strip of thermal paper with torn ends."""
    height = round(sum(row.size * 1.45 for row in rows)) + 110
    paper = Image.new("RGBA", (PAPER_WIDTH, height), (252, 251, 246, 255))
    draw = ImageDraw.Draw(paper)
    _draw_rows(draw, rows, "DejaVuSansMono", scale=1)
    for x in range(0, PAPER_WIDTH, 2 * TEAR_SIZE):
        for edge, tip in ((-1, TEAR_SIZE), (height, height - TEAR_SIZE)):
            notch = [(x, edge), (x + TEAR_SIZE, tip), (x + 2 * TEAR_SIZE, edge)]
            draw.polygon(notch, (252, 251, 246, 0))
    return paper


def print_invoice(rows: Sequence[Row]) -> Image.Image:
    """Return a page in the proportions of A4."""
    page = Image.new("RGB", (2 * PAPER_WIDTH, 1697), "white")
    _draw_rows(ImageDraw.Draw(page), rows, "DejaVuSans", scale=2)
    return page


def _draw_rows(draw: ImageDraw.ImageDraw, rows: Sequence[Row], family: str, scale: int) -> None:
    width, margin, top = PAPER_WIDTH * scale, SIDE_MARGIN * scale, 55.0 * scale
    for row in rows:
        font = ImageFont.truetype(f"{family}{'-Bold' * row.is_bold}.ttf", row.size * scale)
        if row.right is None:
            draw.text((width / 2, top), row.left, INK, font, "ma")
        else:
            draw.text((margin, top), row.left, INK, font, "la")
            draw.text((width - margin, top), row.right, INK, font, "ra")
        top += row.size * 1.45 * scale
