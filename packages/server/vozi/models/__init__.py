"""SQLAlchemy models, one module a subject."""
