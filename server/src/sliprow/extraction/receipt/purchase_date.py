"""Chooses the date of the purchase among the printed dates."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.country import CountryGuess
from sliprow.extraction.receipt.date_formats import (
    PrintedDate,
    find_printed_dates,
    find_yearless_dates,
)
from sliprow.extraction.receipt.date_order import rank_readings
from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.text import CJK_PATTERN
from sliprow.extraction.receipt.vocabulary import Concept, Vocabulary, build_vocabulary
from sliprow.extraction.text_box import TextBox, merge_bounding_boxes

WELL_FORMED_SCORE = 2.0
TIME_SCORE = 1.5
LABEL_SCORE = 1.5
OTHER_DATE_SCORE = -3.0
PRICED_ROW_SCORE = -1.0
REPEAT_SCORE = 1.0
CERTAIN_LEAD = 1.0
MIN_OCR_CONFIDENCE = 0.85
MAX_ALTERNATIVES = 3

_TIME = re.compile(r"(?:[01]?\d|2[0-3]) ?[:：h] ?[0-5]\d")


@dataclass(frozen=True, slots=True)
class Mention:
    """A printed date. `days` are its possible readings, the likeliest first."""

    days: list[date]
    is_order_certain: bool
    score: float
    row: Row


def choose_date(
    rows: Sequence[Row], country: CountryGuess, language_codes: Sequence[str], today: date
) -> TextField:
    mentions = _list_mentions(rows, country, language_codes, today)
    mentions_by_day: dict[date, list[Mention]] = defaultdict(list)
    for mention in mentions:
        resolved = _resolve_by_others(mention, mentions)
        mentions_by_day[resolved.days[0]].append(resolved)
    if not mentions_by_day:
        return TextField()
    scores = {
        day: max(mention.score for mention in same) + REPEAT_SCORE * min(len(same) - 1, 2)
        for day, same in mentions_by_day.items()
    }
    best_day, *other_days = sorted(scores, key=scores.__getitem__, reverse=True)
    best = max(mentions_by_day[best_day], key=lambda item: (item.is_order_certain, item.score))
    lead = scores[best_day] - (scores[other_days[0]] if other_days else 0)
    is_certain = (
        best.is_order_certain
        and (len(mentions_by_day[best_day]) > 1 or _is_legible(best.row))
        and lead >= CERTAIN_LEAD
        and scores[best_day] >= WELL_FORMED_SCORE
    )
    alternatives = list(dict.fromkeys([*best.days[1:2], *other_days]))[:MAX_ALTERNATIVES]
    return TextField(
        value=best_day.isoformat(),
        confidence=round(min(0.98, 0.7 + 0.06 * lead), 2) if is_certain else 0.5,
        bounding_box=merge_bounding_boxes(_list_date_boxes(best.row)),
        alternatives=[day.isoformat() for day in alternatives],
    )


def _list_mentions(
    rows: Sequence[Row], country: CountryGuess, language_codes: Sequence[str], today: date
) -> list[Mention]:
    # The phone's time zone may be a day ahead of the server's.
    latest = today + timedelta(days=1)
    vocabulary = build_vocabulary(frozenset(language_codes))
    found = [(row, item) for row in rows for item in find_printed_dates(row.text, language_codes)]
    if not found:
        found = [(row, item) for row in rows for item in find_yearless_dates(row.text, latest)]
    mentions = []
    for row, printed in found:
        if min(printed.readings.values()) <= latest:
            days, is_order_certain = rank_readings(printed, row.text, country, latest)
            score = _score_context(printed, row, rows, vocabulary)
            mentions.append(Mention(days, is_order_certain and printed.has_year, score, row))
    return mentions


def _find_label_text(printed: PrintedDate, row: Row, rows: Sequence[Row]) -> str:
    """Return the words between the date and the number before it, or an unfinished row above."""
    words = re.split(r"\d{2}", row.text[: printed.start])[-1]
    if printed.start == 0 and row.index > 0:
        words = re.split(r"\d{2}", rows[row.index - 1].text)[-1]
    # Chinese and Japanese put "until" after the date.
    return f"{words} {' '.join(CJK_PATTERN.findall(row.text[printed.start :]))}"


def _score_context(
    printed: PrintedDate, row: Row, rows: Sequence[Row], vocabulary: Vocabulary
) -> float:
    label = vocabulary.read_label(_find_label_text(printed, row, rows))
    nearby_rows = rows[max(row.index - 1, 0) : row.index + 2]
    is_other_date = label.has(Concept.OTHER_DATE)
    has_time = bool(_TIME.search(row.text))
    is_time_nearby = any(_TIME.search(other.text) for other in nearby_rows)
    return (
        WELL_FORMED_SCORE * printed.is_well_formed
        + TIME_SCORE * (has_time + is_time_nearby) / 2
        + LABEL_SCORE * label.has(Concept.DATE)
        + OTHER_DATE_SCORE * is_other_date
        + PRICED_ROW_SCORE * (bool(row.entries) and not has_time)
    )


def _resolve_by_others(mention: Mention, mentions: Sequence[Mention]) -> Mention:
    """Settle an ambiguous date by an unambiguous print of one of its readings."""
    for other in mentions:
        if (
            other.is_order_certain
            and len(other.days) == 1
            and len(mention.days) > 1
            and other.days[0] in mention.days
        ):
            return Mention(other.days, True, mention.score, mention.row)
    return mention


def _list_date_boxes(row: Row) -> list[TextBox]:
    """Return the box that holds a date, or the whole row if the date spans several."""
    return [box for box in row.line.boxes if find_printed_dates(box.text, ())][:1] or row.line.boxes


def _is_legible(row: Row) -> bool:
    return min(box.confidence for box in _list_date_boxes(row)) >= MIN_OCR_CONFIDENCE
