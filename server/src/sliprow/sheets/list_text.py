"""Lists in one cell: `a; b`, and receipt items as `2 × Latte = 9.00; 1 × Bagel = 3.50`."""

import re
from collections.abc import Iterable

from sliprow.sheets.retyped_amounts import parse_amount
from sliprow.sheets.values import ReceiptItem

# Users also separate entries with line breaks, and phones and emails with commas.
ITEM_SEPARATORS = ";\n"
LIST_SEPARATORS = ";,\n"

ITEM_PATTERN = re.compile(
    r"(?P<qty>-?[0-9.]+(?:e[+-][0-9]+)?) × (?P<name>.*) = (?P<amount>-?[0-9]+(?:\.[0-9]+)?)",
    re.DOTALL,
)
RETYPED_QUANTITY_PATTERN = re.compile(r"(?P<qty>[0-9]{1,6}(?:[.,][0-9]{1,4})?) ?[×x*] ")


def join_list(entries: Iterable[str], separators: str = LIST_SEPARATORS) -> str:
    """A backslash escapes each separator that an entry contains."""
    return "; ".join(re.sub(rf"[\\{separators}]", r"\\\g<0>", entry) for entry in entries)


def split_list(text: str, separators: str = LIST_SEPARATORS) -> list[str]:
    escaped_entries = re.findall(rf"(?:\\.|[^\\{separators}])+", text, re.DOTALL)
    entries = (re.sub(r"\\(.)", r"\1", entry, flags=re.DOTALL).strip() for entry in escaped_entries)
    return [entry for entry in entries if entry]


def format_items(items: Iterable[ReceiptItem]) -> str:
    entries = (
        f"{str(item.qty).removesuffix('.0')} × {item.name} = {item.amount}" for item in items
    )
    return join_list(entries, ITEM_SEPARATORS)


def parse_items(text: str, currency: str, decimal_symbol: str) -> list[ReceiptItem]:
    items = []
    for entry in split_list(text, ITEM_SEPARATORS):
        if match := ITEM_PATTERN.fullmatch(entry):
            items.append(ReceiptItem.model_validate(match.groupdict()))
        else:
            items.append(parse_retyped_item(entry, currency, decimal_symbol))
    return items


def parse_retyped_item(entry: str, currency: str, decimal_symbol: str) -> ReceiptItem:
    """Read `2x Latte 9,00`. Without a quantity it is 1, and without an amount 0."""
    quantity = 1.0
    if match := RETYPED_QUANTITY_PATTERN.match(entry):
        quantity = float(match["qty"].replace(",", "."))
        entry = entry[match.end() :]
    name, _, amount_text = entry.rpartition("=" if "=" in entry else " ")
    try:
        amount = parse_amount(amount_text, currency, decimal_symbol)
    except ValueError:
        return ReceiptItem(name=entry.strip(), qty=quantity, amount="0")
    return ReceiptItem(name=name.strip(), qty=quantity, amount=amount)
