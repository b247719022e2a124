"""Turns the text boxes of a receipt into its fields."""

from sliprow.extraction.receipt.parser import parse_receipt

__all__ = ["parse_receipt"]
