"""Profile and stop photos."""
