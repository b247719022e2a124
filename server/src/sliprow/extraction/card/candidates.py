"""Turns scored readings into fields with a confidence."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from sliprow.extraction.card.segments import Segment, join_segments
from sliprow.extraction.card.vocabulary import squash_text
from sliprow.extraction.fields import TextField, TextListField
from sliprow.extraction.text_box import merge_bounding_boxes

MAX_ALTERNATIVE_COUNT = 3
MAX_CONFIDENCE = 0.97
MAX_MARGIN_BONUS = 1.0


@dataclass(frozen=True, slots=True)
class Candidate:
    """A possible value. Each piece of evidence adds to `score`; 3 is enough to trust it."""

    value: str
    score: float
    segments: tuple[Segment, ...]

    @property
    def area(self) -> Segment:
        return join_segments(self.segments)

    @property
    def confidence(self) -> float:
        evidence = min(MAX_CONFIDENCE, max(0.1, 0.26 + 0.12 * self.score))
        # Recognition confidence is above 0.95 for clean print, and errors are common below 0.85.
        legibility = min(1.0, max(0.2, 1 - 4 * (0.95 - self.area.confidence)))
        return round(evidence * legibility, 2)

    def overlaps(self, other: "Candidate | None") -> bool:
        return other is not None and any(segment in other.segments for segment in self.segments)


def rank_candidates(candidates: Iterable[Candidate], min_score: float = 0) -> list[Candidate]:
    kept = (candidate for candidate in candidates if candidate.score >= min_score)
    return sorted(kept, key=lambda candidate: -candidate.score)


def add_margin_bonus(ranked: Sequence[Candidate]) -> Candidate | None:
    """Return the first candidate, with its lead over the next value added to its score."""
    if not ranked:
        return None
    best = ranked[0]
    rivals = (other for other in ranked if squash_text(other.value) != squash_text(best.value))
    margin = best.score - max((rival.score for rival in rivals), default=0)
    return replace(best, score=best.score + min(margin, MAX_MARGIN_BONUS))


def build_text_field(best: Candidate | None, others: Iterable[Candidate] = ()) -> TextField:
    values = dict.fromkeys(other.value for other in others if not best or other.value != best.value)
    alternatives = list(values)[:MAX_ALTERNATIVE_COUNT]
    if best is None:
        return TextField(alternatives=alternatives)
    return TextField(
        value=best.value,
        confidence=best.confidence,
        bounding_box=merge_bounding_boxes(best.area.boxes),
        alternatives=alternatives,
    )


def build_list_field(
    entries: Sequence[Candidate], left_out: Sequence[Candidate] = ()
) -> TextListField:
    values = list(dict.fromkeys(entry.value for entry in entries))
    return TextListField(
        value=values,
        confidence=min((entry.confidence for entry in entries), default=0),
        bounding_box=merge_bounding_boxes(box for entry in entries for box in entry.area.boxes),
        alternatives=[entry.value for entry in left_out if entry.value not in values],
    )
