"""Vehicles in operation: their load, and the duty of their drivers."""
