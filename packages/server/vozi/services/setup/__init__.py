"""An event's set-up: its details, stops, vehicles, service hours and matches."""
