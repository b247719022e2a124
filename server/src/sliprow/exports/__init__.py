"""The accountant's export: a ZIP of one period's receipts and their images."""
