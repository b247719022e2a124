"""`python -m dev.samples` rewrites dev/samples/. It needs the DejaVu and Liberation fonts."""

import json
from pathlib import Path

from dev.samples import cards, receipts
from dev.samples.photo import OAK, SLATE, WALNUT, photograph_paper
from dev.samples.receipts import Items, print_invoice, print_receipt

OUTPUT_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"
RECEIPT_KEYS = ("merchant", "date", "total", "currency", "tax", "paymentMethod")


def describe_receipt(files: list[str], values: tuple[str, ...], items: Items) -> dict[str, object]:
    line_items = [{"name": name, "qty": qty, "amount": amount} for name, qty, amount in items]
    fields = {**dict(zip(RECEIPT_KEYS, values, strict=True)), "items": line_items}
    return {"kind": "receipt", "files": files, "fields": fields}


MANIFEST = [
    describe_receipt(
        ["receipt-cafe.jpg"],
        ("Juniper Lane Cafe", "2027-01-08", "18.40", "USD", "1.40", "card"),
        receipts.CAFE_ITEMS,
    ),
    describe_receipt(
        ["receipt-bakery.jpg"],
        ("Bäckerei Linde", "2027-01-05", "7.80", "EUR", "0.51", "cash"),
        receipts.BAKERY_ITEMS,
    ),
    describe_receipt(
        ["receipt-hardware-1.jpg", "receipt-hardware-2.jpg"],
        ("Millbrook Hardware", "2026-12-29", "143.20", "USD", "10.61", "card"),
        receipts.HARDWARE_ITEMS,
    ),
    describe_receipt(
        ["receipt-workspace.pdf"],
        ("Harbourside Workspace", "2027-01-06", "90.00", "GBP", "15.00", "card"),
        receipts.INVOICE_ITEMS,
    ),
    {
        "kind": "card",
        "files": ["card-architect.jpg"],
        "fields": {
            "fullName": "Maya Okafor",
            "company": "Northlight Architects",
            "title": "Principal Architect",
            "phones": ["+14155550134"],
            "emails": ["maya@northlight.example"],
            "address": "210 Harbor Street, Suite 4, San Francisco, CA 94107",
            "website": "www.northlight.example",
        },
    },
    {
        "kind": "card",
        "files": ["card-roaster-front.jpg", "card-roaster-back.jpg"],
        "fields": {
            "fullName": "Tomas Reyes",
            "company": "Fernhill Roasters Ltd",
            "title": "Head of Wholesale",
            "phones": ["+442079460018"],
            "emails": ["tomas@fernhill.example"],
            "address": "8 Cooper Lane, London E2 7DP",
            "website": "www.fernhill.example",
        },
    },
]


def write_samples(directory: Path) -> None:
    scenes = [
        ("receipt-cafe", print_receipt(receipts.CAFE_ROWS), OAK, 1.8),
        ("receipt-bakery", print_receipt(receipts.BAKERY_ROWS), SLATE, -2.4),
        ("receipt-hardware-1", print_receipt(receipts.HARDWARE_TOP_ROWS), WALNUT, -1.2),
        ("receipt-hardware-2", print_receipt(receipts.HARDWARE_BOTTOM_ROWS), WALNUT, 1.5),
        ("card-architect", cards.print_architect_card(), WALNUT, -2.0),
        ("card-roaster-front", cards.print_roaster_card_front(), OAK, 1.6),
        ("card-roaster-back", cards.print_roaster_card_back(), OAK, -1.1),
    ]
    directory.mkdir(exist_ok=True)
    for name, paper, table, tilt_degrees in scenes:
        photo = photograph_paper(paper, table, tilt_degrees)
        photo.save(directory / f"{name}.jpg", quality=78, optimize=True)
    invoice = print_invoice(receipts.INVOICE_ROWS)
    invoice.save(directory / "receipt-workspace.pdf", resolution=145, quality=60)
    manifest = json.dumps(MANIFEST, ensure_ascii=False, indent=2)
    (directory / "manifest.json").write_text(manifest + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_samples(OUTPUT_DIRECTORY)
