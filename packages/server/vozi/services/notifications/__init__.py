"""Who is notified of a change, and the delivery of notifications."""
