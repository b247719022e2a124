"""Chooses the currency from the printed signs and the country."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sliprow.extraction.fields import TextField
from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.country import CountryGuess
from sliprow.extraction.receipt.currency_signs import COUNTRIES_BY_CURRENCY, CurrencySign
from sliprow.extraction.receipt.locale_facts import list_currencies
from sliprow.extraction.text_box import merge_bounding_boxes

TOTAL_LINE_SCORE = 2.0
MAX_SIGN_SCORE = 3.0
# One stray sign, often a misread letter, does not outweigh a country that the receipt names.
MAX_COUNTRY_SCORE = 2.5
HINTED_COUNTRY_SCORE = 0.5


def choose_currency(
    signs: Sequence[CurrencySign], country: CountryGuess, day: date, total_line: Line | None = None
) -> TextField:
    """Return the currency of a receipt from `day`. A sign on `total_line` counts most."""
    local_codes = list_currencies(country.code, day)
    support = country.measure_support(lambda code: tuple(list_currencies(code, day)[:1]))
    lines_by_code: dict[str, list[Line]] = defaultdict(list)
    for sign in signs:
        if not sign.is_local or set(sign.codes) & set(local_codes):
            lines_by_code[_resolve_sign(sign, country, local_codes)].append(sign.line)
    scores = {
        code: min(len(lines), MAX_SIGN_SCORE) + (TOTAL_LINE_SCORE if total_line in lines else 0)
        for code, lines in lines_by_code.items()
    }
    for code in local_codes[:1]:
        country_score = min(max(support, HINTED_COUNTRY_SCORE), MAX_COUNTRY_SCORE)
        scores[code] = scores.get(code, 0) + country_score
    if not scores or not (lines_by_code or support or country.hint):
        return TextField()
    best, *others = sorted(scores, key=scores.__getitem__, reverse=True)
    is_named = any(sign.codes == (best,) and not sign.is_local for sign in signs)
    is_local = best in local_codes
    is_certain = is_named or (is_local and (support >= 1 or country.hint == country.code))
    best_line = (
        total_line if total_line in lines_by_code[best] else next(iter(lines_by_code[best]), None)
    )
    return TextField(
        value=best,
        confidence=0.5 if not is_certain else 0.95 if is_named or support >= 1 else 0.65,
        bounding_box=merge_bounding_boxes(best_line.boxes) if best_line else None,
        alternatives=others[:3],
    )


def _resolve_sign(sign: CurrencySign, country: CountryGuess, local_codes: Sequence[str]) -> str:
    """Return the code that `sign` means here: "$" is CAD in Canada and USD in France."""
    local_code = next((code for code in local_codes if code in sign.codes), None)
    return local_code or max(
        sign.codes, key=lambda code: max(map(country.get_score, COUNTRIES_BY_CURRENCY[code]))
    )
