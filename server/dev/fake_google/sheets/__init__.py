"""Fake Google Sheets and Drive: the API, a grid page, and /control endpoints for tests."""
