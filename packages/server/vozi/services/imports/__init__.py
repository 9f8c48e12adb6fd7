"""Imports of participants, vehicles, stops and matches from files."""
