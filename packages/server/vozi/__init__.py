"""The Vozi server."""
