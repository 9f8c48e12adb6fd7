"""Business rules. A service takes the acting membership and never reads the request."""
