"""Copy positions into latest_pings, add ping_counters, and index the fleet's queries."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

VEHICLE_REFERENCE_TABLES = ("duty_sessions", "ride_audit_entries", "rides")


def upgrade() -> None:
    for table in VEHICLE_REFERENCE_TABLES:
        op.create_index(f"ix_{table}_vehicle_id", table, ["vehicle_id"])
    op.create_index("ix_vehicles_event_id_label_plate", "vehicles", ["event_id", "label", "plate"])
    op.create_index(
        "ix_open_rides_by_change",
        "rides",
        ["event_id", "status_changed_at", "id"],
        postgresql_where="status IN ('requested', 'assigned', 'picked_up')",
    )
    op.create_index(
        "ix_active_rides_by_driver",
        "rides",
        ["driver_membership_id"],
        postgresql_where="status IN ('assigned', 'picked_up')",
    )

    op.create_table(
        "ping_counters",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("window_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ping_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["membership_id"], ["memberships.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("membership_id"),
    )

    op.add_column("latest_pings", sa.Column("ride_id", sa.Uuid()))
    op.add_column("latest_pings", sa.Column("lat", sa.Double()))
    op.add_column("latest_pings", sa.Column("lng", sa.Double()))
    op.execute(
        """UPDATE latest_pings SET ride_id = ping.ride_id, lat = ping.lat, lng = ping.lng
        FROM location_pings AS ping
        WHERE ping.membership_id = latest_pings.membership_id AND ping.at = latest_pings.at"""
    )
    op.alter_column("latest_pings", "lat", nullable=False)
    op.alter_column("latest_pings", "lng", nullable=False)


def downgrade() -> None:
    for column in ("ride_id", "lat", "lng"):
        op.drop_column("latest_pings", column)
    op.drop_table("ping_counters")
    op.drop_index("ix_vehicles_event_id_label_plate")
    op.drop_index("ix_open_rides_by_change")
    op.drop_index("ix_active_rides_by_driver")
    for table in VEHICLE_REFERENCE_TABLES:
        op.drop_index(f"ix_{table}_vehicle_id")
