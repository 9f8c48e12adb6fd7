"""Storing, rendering and sending mail."""
