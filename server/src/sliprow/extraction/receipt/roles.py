"""Decides what a labelled amount is from the concepts in its label."""

from enum import Enum, auto

from sliprow.extraction.receipt.vocabulary import Concept, Label


class Role(Enum):
    UNKNOWN = auto()
    TOTAL = auto()
    SUBTOTAL = auto()
    TAX = auto()
    TIP = auto()
    FEE = auto()
    DISCOUNT = auto()
    ROUNDING = auto()
    PAYMENT = auto()
    CHANGE = auto()
    COUNT = auto()
    NOTE = auto()


TOTAL_CONCEPTS = (Concept.TOTAL, Concept.DUE, Concept.AMOUNT)
PAYMENT_CONCEPTS = (Concept.CASH, Concept.CARD, Concept.WALLET, Concept.PAID)

# The first concept that a label has decides: "total discount" is a discount, "cash change" change.
_ROLES_BY_PRECEDENCE = (
    (Concept.NOTE, Role.NOTE),
    (Concept.CHANGE, Role.CHANGE),
    (Concept.SUBTOTAL, Role.SUBTOTAL),
    (Concept.NET, Role.SUBTOTAL),
    (Concept.TAX, Role.TAX),
    (Concept.TIP, Role.TIP),
    (Concept.DISCOUNT, Role.DISCOUNT),
    (Concept.FEE, Role.FEE),
    (Concept.DUE, Role.TOTAL),
    (Concept.ROUNDING, Role.ROUNDING),
    *((concept, Role.PAYMENT) for concept in PAYMENT_CONCEPTS),
    (Concept.COUNT, Role.COUNT),
    (Concept.TOTAL, Role.TOTAL),
    (Concept.AMOUNT, Role.TOTAL),
)


def classify_label(label: Label) -> Role:
    if _is_inclusive_total(label):
        return Role.TOTAL
    return next(
        (role for concept, role in _ROLES_BY_PRECEDENCE if label.has(concept)), Role.UNKNOWN
    )


def _is_inclusive_total(label: Label) -> bool:
    """Return whether `label` is like "total incl. VAT", unlike "VAT incl. in total"."""
    if not label.has(Concept.INCLUDED) or label.has(Concept.SUBTOTAL, Concept.NOTE):
        return False
    for term in label.terms:
        if not term.concepts.isdisjoint(TOTAL_CONCEPTS):
            return _is_included_before_tax(label)
        if term.concepts & {Concept.TAX, Concept.INCLUDED}:
            return False
    return False


def _is_included_before_tax(label: Label) -> bool:
    """Tell "total incl. VAT" from "total VAT incl.", which is the tax."""
    order = [term for term in label.terms if term.concepts & {Concept.TAX, Concept.INCLUDED}]
    return Concept.INCLUDED in order[0].concepts
