"""Adds up the tax over its rates."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import combinations, permutations

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.amounts import format_amount
from sliprow.extraction.receipt.arithmetic import MAX_TAX_RATE, find_tax_splits
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry, Row, list_entries
from sliprow.extraction.receipt.sections import Sections
from sliprow.extraction.receipt.vocabulary import Concept
from sliprow.extraction.text_box import merge_bounding_boxes

MAX_COMPONENT_COUNT = 8
CENT_TOLERANCE = Decimal("0.011")
# These are percentages of the subtotal too.
NON_TAX_ROLES = (Role.TIP, Role.FEE, Role.DISCOUNT)
# How many rows below a heading with a tax term belong to its table.
TABLE_ROW_COUNT = 5

_RATE = re.compile(r"(?<![\d.,])(\d{1,2}(?:[.,]\d{1,3})?)(?![\d.,])")


@dataclass(frozen=True, slots=True)
class TaxComponent:
    """One printed tax amount. It is verified if its row also has the amount that it is due on."""

    value: Decimal
    is_verified: bool
    row: Row


def read_tax(sections: Sections, total: Decimal | None, decimal_count: int) -> TextField:
    """Return the whole tax from the summary or, failing that, from tax rows between the items."""
    field = _read_tax_rows(sections.summary, total, decimal_count)
    if field.value is not None:
        return field
    tax_rows = [
        row
        for row in (*sections.header, *sections.table)
        if any(entry.is_clear and entry.role is Role.TAX for entry in row.entries)
    ]
    return _read_tax_rows([*tax_rows, *sections.summary], total, decimal_count)


def _read_tax_rows(rows: Sequence[Row], total: Decimal | None, decimal_count: int) -> TextField:
    components = [
        component
        for index, row in enumerate(rows)
        for component in _read_components(row, rows[max(index - TABLE_ROW_COUNT, 0) : index], total)
        if not total or component.value <= total * MAX_TAX_RATE
    ]
    if not components:
        return _derive_tax(rows, total, decimal_count)
    differences = {total - entry.value for entry in list_entries(rows) if total}
    chosen = _choose_components(_remove_repeats(components)[:MAX_COMPONENT_COUNT], differences)
    value = sum((component.value for component in chosen), Decimal(0))
    is_verified = value in differences or all(component.is_verified for component in chosen)
    others = dict.fromkeys(item.value for item in components if item.value not in (0, value))
    return TextField(
        value=format_amount(value, decimal_count),
        confidence=0.92 if is_verified else 0.7 if len(chosen) == 1 and not others else 0.5,
        bounding_box=merge_bounding_boxes(box for item in chosen for box in item.row.line.boxes),
        alternatives=[format_amount(other, decimal_count) for other in others][:3],
    )


def _read_components(
    row: Row, rows_above: Sequence[Row], total: Decimal | None
) -> list[TaxComponent]:
    if any(entry.is_clear and entry.role in NON_TAX_ROLES for entry in row.entries[:1]):
        return []
    splits = find_tax_splits([row])
    if splits:
        return [TaxComponent(splits[0].tax, True, row)]
    is_in_table = any(other.label.has(Concept.TAX) for other in (*rows_above, row))
    rated = _find_rated_tax(row, total) if is_in_table or "%" in row.text else None
    if rated is not None:
        return [TaxComponent(rated, True, row)]
    values = sorted(price.value for price in row.prices)
    if is_in_table and len(values) == 2 and sum(values) == total:
        return [TaxComponent(values[0], True, row)]
    labelled = [entry for entry in row.entries if _is_labelled_tax(entry)]
    return [TaxComponent(min(p.value for p in entry.prices), False, row) for entry in labelled]


def _is_labelled_tax(entry: Entry) -> bool:
    """Also accept "total incl. VAT": `read_tax` drops it if its amount is the total's."""
    return entry.role is Role.TAX or (entry.role is Role.TOTAL and entry.label.has(Concept.TAX))


def _find_rated_tax(row: Row, total: Decimal | None) -> Decimal | None:
    """Return the price on `row` that is a printed rate of another price there, or of `total`."""
    values = [price.value for price in row.prices]
    rates = {Decimal(text.replace(",", ".")) / 100 for text in _RATE.findall(row.text)}
    pairs = [(values[0], total)] if total and len(values) == 1 else permutations(values, 2)
    for tax, base in pairs:
        if any(_is_tax_at_rate(tax, base, rate) for rate in rates - {tax / 100, base / 100}):
            return tax
    return None


def _is_tax_at_rate(tax: Decimal, base: Decimal, rate: Decimal) -> bool:
    """Return whether `tax` is `rate` of `base`, whether `base` includes it or not."""
    is_rounded_to_units = tax % 1 == 0 and tax > 20
    tolerance = Decimal(1) if is_rounded_to_units else CENT_TOLERANCE
    errors = (abs(base * rate - tax), abs(base * rate / (1 + rate) - tax))
    return 0 < rate <= MAX_TAX_RATE and tax > CENT_TOLERANCE and min(errors) <= tolerance


def _remove_repeats(components: Sequence[TaxComponent]) -> list[TaxComponent]:
    """Drop amounts that are printed again, but keep twin taxes such as CGST and SGST."""
    kept: list[TaxComponent] = []
    for component in components:
        twins = [other for other in kept if other.value == component.value]
        if not twins or (len(twins) == 1 and _are_twin_taxes(twins[0], component)):
            kept.append(component)
    return kept


def _are_twin_taxes(first: TaxComponent, second: TaxComponent) -> bool:
    names = [
        {term.key for term in item.row.label.terms if Concept.TAX in term.concepts}
        for item in (first, second)
    ]
    is_sum = any(item.row.label.has(Concept.TOTAL) for item in (first, second))
    is_adjacent = second.row.index - first.row.index <= 1
    are_named_apart = all(names) and (names[0] != names[1] or first.row is second.row)
    return is_adjacent and are_named_apart and not is_sum


def _choose_components(
    components: Sequence[TaxComponent], differences: set[Decimal]
) -> Sequence[TaxComponent]:
    """Prefer a printed sum of other components, then what closes the gap to the total."""
    groups = [
        group
        for size in range(len(components), 0, -1)
        for group in combinations([item for item in components if item.value], size)
    ]
    for component in sorted(components, key=lambda item: item.value, reverse=True):
        is_sum = any(len(group) > 1 and _add_up(group) == component.value for group in groups)
        if is_sum or (
            component.row.label.has(Concept.TOTAL) and _is_largest(component, components)
        ):
            return [component]
    if all(component.is_verified for component in components):
        return components
    return next((group for group in groups if _add_up(group) in differences), components)


def _is_largest(component: TaxComponent, components: Sequence[TaxComponent]) -> bool:
    """A row named "total tax" is the whole tax, unless each rate has such a row."""
    others = [other for other in components if other is not component]
    return all(
        other.value < component.value and not other.row.label.has(Concept.TOTAL) for other in others
    )


def _add_up(components: Sequence[TaxComponent]) -> Decimal:
    return sum((component.value for component in components), Decimal(0))


def _derive_tax(rows: Sequence[Row], total: Decimal | None, decimal_count: int) -> TextField:
    """Without a readable tax label, suggest the amount that leads from the subtotal to `total`."""
    entries = list_entries(rows)
    gaps = {total - entry.value for entry in entries if total and entry.role is Role.SUBTOTAL}
    for entry in entries:
        is_plausible = total and 0 < entry.value <= total * MAX_TAX_RATE
        if is_plausible and entry.value in gaps and entry.role in (Role.UNKNOWN, Role.TOTAL):
            return TextField(
                value=format_amount(entry.value, decimal_count),
                confidence=0.5,
                bounding_box=entry.amount.cell.box.bounding_box,
            )
    return TextField()
