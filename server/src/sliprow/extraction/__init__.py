"""Reads the fields of receipts and business cards from images."""
