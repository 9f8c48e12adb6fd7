"""What dispatchers do: assignment, ranking, bookings and capacity."""
