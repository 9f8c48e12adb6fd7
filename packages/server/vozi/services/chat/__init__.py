"""The chat thread of a ride: sending, reading and unread messages."""
