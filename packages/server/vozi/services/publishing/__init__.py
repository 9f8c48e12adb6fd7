"""Delivery of socket events: recipients, the emit queue and batches."""
