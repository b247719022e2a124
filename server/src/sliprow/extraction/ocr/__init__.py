"""Turns an image into text boxes."""
