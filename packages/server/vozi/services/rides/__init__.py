"""Rules for requesting, driving and reading rides."""
