"""Isolates tests from each other's rate-limit counters."""

from flask import current_app

from vozi.rate_limits import RateCounters


def reset_rate_limits():
    current_app.extensions["rate_counters"] = RateCounters(redis_url=None)
