"""The management of an event's participants by its organizers."""
