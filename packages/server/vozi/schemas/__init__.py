"""Request, response and socket payload schemas; the source of openapi.json."""
