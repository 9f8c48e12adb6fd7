"""An event's members: their invitations, roles, groups and erasure."""
