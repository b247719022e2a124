"""Generates the sample receipts and cards in the repository's dev/samples/."""
