"""Development tooling: test logins, stand-ins and demo data. Production imports none of it."""
