"""Chooses the currency from the printed signs and the country."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sliprow.extraction.fields import TextField
from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.country import CountryGuess
from sliprow.extraction.receipt.currency_signs import COUNTRIES_BY_CURRENCY, CurrencySign
from sliprow.extraction.receipt.locale_facts import list_currencies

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
    signs_by_code: dict[str, list[CurrencySign]] = defaultdict(list)
    for sign in sorted(signs, key=lambda sign: sign.line is not total_line):
        if not sign.is_local or set(sign.codes) & set(local_codes):
            signs_by_code[_resolve_sign(sign, country, local_codes)].append(sign)
    scores = {
        code: min(len(found), MAX_SIGN_SCORE) + TOTAL_LINE_SCORE * (found[0].line is total_line)
        for code, found in signs_by_code.items()
    }
    if local_codes and (scores or support or country.hint):
        country_score = min(max(support, HINTED_COUNTRY_SCORE), MAX_COUNTRY_SCORE)
        scores[local_codes[0]] = scores.get(local_codes[0], 0) + country_score
    if not scores:
        return TextField()

    best, *others = sorted(scores, key=scores.__getitem__, reverse=True)
    best_signs = signs_by_code[best]
    is_named = any(sign.codes == (best,) for sign in best_signs)
    if is_named or (best in local_codes and support >= 1):
        confidence = 0.95
    else:
        confidence = 0.65 if best in local_codes and country.hint == country.code else 0.5
    return TextField(
        value=best,
        confidence=confidence,
        bounding_box=best_signs[0].box.bounding_box if best_signs else None,
        alternatives=others[:3],
    )


def _resolve_sign(sign: CurrencySign, country: CountryGuess, local_codes: Sequence[str]) -> str:
    """Return the code that `sign` means here: "$" is CAD in Canada and USD in France."""
    local_code = next((code for code in local_codes if code in sign.codes), None)
    return local_code or max(
        sign.codes, key=lambda code: max(map(country.get_score, COUNTRIES_BY_CURRENCY[code]))
    )
