"""Refusals that the API reports as {code, message, details}."""
