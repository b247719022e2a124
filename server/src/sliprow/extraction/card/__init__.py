"""Turns the text boxes of a business card into its fields."""

from sliprow.extraction.card.parser import parse_card

__all__ = ["parse_card"]
