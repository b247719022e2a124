"""Reads and writes the user's spreadsheet. docs/spreadsheet.md describes the format."""
