"""Rules for requesting, assigning, driving and reading rides."""
