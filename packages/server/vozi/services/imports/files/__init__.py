"""Turns an uploaded file into sheets of text."""
