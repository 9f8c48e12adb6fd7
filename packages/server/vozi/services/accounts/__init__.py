"""A user's own profile, and the deletion of their account."""
