"""Location pings, positions and arrival estimates."""
