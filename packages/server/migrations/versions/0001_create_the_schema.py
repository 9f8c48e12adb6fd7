"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sign_in_nonces")),
    )
    op.create_index(
        op.f("ix_sign_in_nonces_expires_at"), "sign_in_nonces", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_issuer", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(replace(translate(regexp_replace(normalize(btrim(coalesce(display_name, '') || ' ' || coalesce(email, '')), NFD), '[\\u0300-\\u036f]', '', 'g'), 'ĐđØøŁłı', 'ddoolli'), 'ß', 'ss'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("locale", sa.Enum("en", "hr", "de", name="locale"), nullable=False),
        sa.Column("share_location_default", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "auth_issuer", "auth_subject", name=op.f("uq_users_auth_issuer_auth_subject")
        ),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("max_passengers_per_request", sa.Integer(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "max_passengers_per_request BETWEEN 1 AND 60", name=op.f("ck_events_passenger_limit")
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_events_date_order")),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_events_organizer_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_events_invite_code")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "file_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("rides", "participants", name="exportkind"), nullable=False),
        sa.Column("locale", sa.Enum("en", "hr", "de", name="locale"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "building", "ready", "failed", name="exportstatus"),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_file_exports_event_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_exports")),
    )
    op.create_index(op.f("ix_file_exports_event_id"), "file_exports", ["event_id"], unique=False)
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_groups_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("event_id", "name", name=op.f("uq_groups_event_id_name")),
    )
    op.create_index(op.f("ix_groups_event_id"), "groups", ["event_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("rider", "driver", "coordinator", "organizer", name="role"),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("locale", sa.Enum("en", "hr", "de", name="locale"), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(replace(translate(regexp_replace(normalize(btrim(coalesce(name, '') || ' ' || coalesce(email, '')), NFD), '[\\u0300-\\u036f]', '', 'g'), 'ĐđØøŁłı', 'ddoolli'), 'ß', 'ss'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_memberships_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "event_id", name=op.f("uq_memberships_user_id_event_id")),
    )
    op.create_index(op.f("ix_memberships_event_id"), "memberships", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_memberships_event_id_role"), "memberships", ["event_id", "role"], unique=False
    )
    op.create_table(
        "service_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_service_hours_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_hours")),
    )
    op.create_index(op.f("ix_service_hours_event_id"), "service_hours", ["event_id"], unique=False)
    op.create_table(
        "stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "kind", sa.Enum("hotel", "venue", "airport", "other", name="stopkind"), nullable=False
        ),
        sa.Column("meeting_note", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_stops_coordinates")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_stops_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
    )
    op.create_index(op.f("ix_stops_event_id"), "stops", ["event_id"], unique=False)
    op.create_index(
        "uq_stop_name", "stops", ["event_id", "name"], unique=True, postgresql_where="NOT archived"
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("author_membership_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("rider", "driver", "coordinator", "organizer", name="role"),
            nullable=True,
        ),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(body) <= 500", name=op.f("ck_announcements_body_length")),
        sa.CheckConstraint(
            "role IS NULL OR group_id IS NULL", name=op.f("ck_announcements_single_audience")
        ),
        sa.ForeignKeyConstraint(
            ["author_membership_id"],
            ["memberships.id"],
            name=op.f("fk_announcements_author_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_announcements_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_announcements_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
        sa.UniqueConstraint(
            "author_membership_id",
            "client_id",
            name=op.f("uq_announcements_author_membership_id_client_id"),
        ),
    )
    op.create_index(op.f("ix_announcements_event_id"), "announcements", ["event_id"], unique=False)
    op.create_table(
        "file_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("participants", "vehicles", "stops", "matches", name="importkind"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("reading", "previewed", "refused", "applying", "applied", name="importstatus"),
            nullable=False,
        ),
        sa.Column("answers", sa.JSON(), nullable=False),
        sa.Column("sends_invitations", sa.Boolean(), nullable=False),
        sa.Column("outcome", sa.JSON(), nullable=False),
        sa.Column("has_file", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_file_imports_event_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organizer_id"],
            ["memberships.id"],
            name=op.f("fk_file_imports_organizer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_imports")),
    )
    op.create_index(op.f("ix_file_imports_event_id"), "file_imports", ["event_id"], unique=False)
    op.create_table(
        "group_members",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_members_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_group_members_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "membership_id", name=op.f("pk_group_members")),
    )
    op.create_index(
        op.f("ix_group_members_membership_id"), "group_members", ["membership_id"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "mail_status",
            sa.Enum("unsent", "sent", "undeliverable", name="mailstatus"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_invitations_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invitations")),
    )
    op.create_index(
        op.f("ix_invitations_membership_id"), "invitations", ["membership_id"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("calendar_uid", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_matches_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_matches_stop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    op.create_index(op.f("ix_matches_event_id"), "matches", ["event_id"], unique=False)
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("locale", sa.Enum("en", "hr", "de", name="locale"), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("context", sa.JSON(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_outgoing_mails_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outgoing_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_membership_id"), "outgoing_mails", ["membership_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"),
        "outgoing_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(op.f("ix_outgoing_mails_user_id"), "outgoing_mails", ["user_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("is_processed", sa.Boolean(), nullable=False),
        sa.Column("upload_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("user_id IS NULL OR stop_id IS NULL", name=op.f("ck_photos_one_owner")),
        sa.ForeignKeyConstraint(
            ["stop_id"], ["stops.id"], name=op.f("fk_photos_stop_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_stop_id"), "photos", ["stop_id"], unique=False)
    op.create_index(op.f("ix_photos_user_id"), "photos", ["user_id"], unique=False)
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("capacity_override", sa.Integer(), nullable=True),
        sa.Column(
            "capacity",
            sa.Integer(),
            sa.Computed("COALESCE(capacity_override, seats)", persisted=True),
            nullable=False,
        ),
        sa.Column("driver_membership_id", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "capacity_override BETWEEN 0 AND 60", name=op.f("ck_vehicles_capacity_override")
        ),
        sa.CheckConstraint("seats BETWEEN 1 AND 60", name=op.f("ck_vehicles_seats")),
        sa.ForeignKeyConstraint(
            ["driver_membership_id"],
            ["memberships.id"],
            name=op.f("fk_vehicles_driver_membership_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_vehicles_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(
        op.f("ix_vehicles_driver_membership_id"), "vehicles", ["driver_membership_id"], unique=False
    )
    op.create_index(op.f("ix_vehicles_event_id"), "vehicles", ["event_id"], unique=False)
    op.create_index(
        "uq_plate", "vehicles", ["event_id", "plate"], unique=True, postgresql_where="NOT archived"
    )
    op.create_table(
        "duty_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_duty_sessions_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_duty_sessions_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_duty_sessions_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duty_sessions")),
    )
    op.create_index(op.f("ix_duty_sessions_event_id"), "duty_sessions", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_duty_sessions_membership_id"), "duty_sessions", ["membership_id"], unique=False
    )
    op.create_index(
        "uq_open_duty_per_driver",
        "duty_sessions",
        ["membership_id"],
        unique=True,
        postgresql_where="ended_at IS NULL",
    )
    op.create_index(
        "uq_open_duty_per_vehicle",
        "duty_sessions",
        ["vehicle_id"],
        unique=True,
        postgresql_where="ended_at IS NULL",
    )
    op.create_table(
        "match_groups",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_match_groups_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_groups_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("match_id", "group_id", name=op.f("pk_match_groups")),
    )
    op.create_index(op.f("ix_match_groups_group_id"), "match_groups", ["group_id"], unique=False)
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("rider_membership_id", sa.Uuid(), nullable=False),
        sa.Column("from_stop_id", sa.Uuid(), nullable=False),
        sa.Column("to_stop_id", sa.Uuid(), nullable=False),
        sa.Column("passengers", sa.Integer(), nullable=False),
        sa.Column("requested_for", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_scheduled", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("share_location", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "assigned",
                "picked_up",
                "arrived",
                "cancelled",
                "no_show",
                name="ridestatus",
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("driver_membership_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "status = 'cancelled' OR (status = 'requested') = (vehicle_id IS NULL)",
            name=op.f("ck_rides_assignment_matches_status"),
        ),
        sa.CheckConstraint(
            "(vehicle_id IS NULL) = (driver_membership_id IS NULL)",
            name=op.f("ck_rides_vehicle_with_driver"),
        ),
        sa.CheckConstraint("char_length(note) <= 280", name=op.f("ck_rides_note_length")),
        sa.CheckConstraint("from_stop_id <> to_stop_id", name=op.f("ck_rides_distinct_stops")),
        sa.CheckConstraint("passengers >= 1", name=op.f("ck_rides_passengers")),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["memberships.id"], name=op.f("fk_rides_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["driver_membership_id"], ["memberships.id"], name=op.f("fk_rides_driver_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_rides_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["from_stop_id"], ["stops.id"], name=op.f("fk_rides_from_stop_id")),
        sa.ForeignKeyConstraint(
            ["rider_membership_id"], ["memberships.id"], name=op.f("fk_rides_rider_membership_id")
        ),
        sa.ForeignKeyConstraint(["to_stop_id"], ["stops.id"], name=op.f("fk_rides_to_stop_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_rides_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(
        "ix_active_rides_by_vehicle",
        "rides",
        ["vehicle_id"],
        unique=False,
        postgresql_where="status IN ('assigned', 'picked_up')",
    )
    op.create_index(
        "ix_open_rides",
        "rides",
        ["event_id", "requested_for", "id"],
        unique=False,
        postgresql_where="status IN ('requested', 'assigned', 'picked_up')",
    )
    op.create_index(op.f("ix_rides_cancelled_by"), "rides", ["cancelled_by"], unique=False)
    op.create_index(
        op.f("ix_rides_driver_membership_id_requested_for"),
        "rides",
        ["driver_membership_id", "requested_for"],
        unique=False,
    )
    op.create_index(op.f("ix_rides_event_id"), "rides", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_rides_event_id_requested_for_id"),
        "rides",
        ["event_id", "requested_for", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_event_id_status_changed_at"),
        "rides",
        ["event_id", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_rider_membership_id_requested_for"),
        "rides",
        ["rider_membership_id", "requested_for"],
        unique=False,
    )
    op.create_index(
        "uq_open_ride_per_rider",
        "rides",
        ["rider_membership_id"],
        unique=True,
        postgresql_where="status IN ('requested', 'assigned', 'picked_up')",
    )
    op.create_table(
        "location_pings",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_location_pings_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_location_pings_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("membership_id", "at", name=op.f("pk_location_pings")),
    )
    op.create_index(op.f("ix_location_pings_at"), "location_pings", ["at"], unique=False)
    op.create_index(
        op.f("ix_location_pings_ride_id"),
        "location_pings",
        ["ride_id"],
        unique=False,
        postgresql_where="ride_id IS NOT NULL",
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("rider", "driver", "coordinator", "organizer", name="role"),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "quick_reply",
            sa.Enum(
                "at_stop",
                "two_minutes",
                "where_are_you",
                "running_late",
                "on_my_way",
                "finding_driver",
                "driver_delayed",
                "thank_you",
                name="quickreply",
            ),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(body) <= 1000", name=op.f("ck_messages_body_length")),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_messages_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_membership_id"],
            ["memberships.id"],
            name=op.f("fk_messages_sender_membership_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("ride_id", "sequence", name=op.f("uq_messages_ride_id_sequence")),
        sa.UniqueConstraint(
            "sender_membership_id",
            "client_id",
            name=op.f("uq_messages_sender_membership_id_client_id"),
        ),
    )
    op.create_table(
        "read_markers",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_read_markers_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_read_markers_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("membership_id", "ride_id", name=op.f("pk_read_markers")),
    )
    op.create_index(op.f("ix_read_markers_ride_id"), "read_markers", ["ride_id"], unique=False)
    op.create_table(
        "ride_audit_entries",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "request",
                "edit",
                "claim",
                "assign",
                "reassign",
                "unassign",
                "flag_for_reassignment",
                "pick_up",
                "arrive",
                "no_show",
                "cancel",
                "start_sharing",
                "stop_sharing",
                "merge_membership",
                name="rideaction",
            ),
            nullable=False,
        ),
        sa.Column("actor_membership_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("driver_membership_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_membership_id"],
            ["memberships.id"],
            name=op.f("fk_ride_audit_entries_actor_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["driver_membership_id"],
            ["memberships.id"],
            name=op.f("fk_ride_audit_entries_driver_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"],
            ["rides.id"],
            name=op.f("fk_ride_audit_entries_ride_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_ride_audit_entries_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("ride_id", "version", name=op.f("pk_ride_audit_entries")),
        sa.UniqueConstraint(
            "actor_membership_id",
            "client_id",
            name=op.f("uq_ride_audit_entries_actor_membership_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_ride_audit_entries_driver_membership_id"),
        "ride_audit_entries",
        ["driver_membership_id"],
        unique=False,
    )
    op.create_table(
        "latest_pings",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id", "at"],
            ["location_pings.membership_id", "location_pings.at"],
            name=op.f("fk_latest_pings_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_latest_pings")),
    )


def downgrade() -> None:
    op.drop_table("latest_pings")
    op.drop_index(
        op.f("ix_ride_audit_entries_driver_membership_id"), table_name="ride_audit_entries"
    )
    op.drop_table("ride_audit_entries")
    op.drop_index(op.f("ix_read_markers_ride_id"), table_name="read_markers")
    op.drop_table("read_markers")
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_location_pings_ride_id"),
        table_name="location_pings",
        postgresql_where="ride_id IS NOT NULL",
    )
    op.drop_index(op.f("ix_location_pings_at"), table_name="location_pings")
    op.drop_table("location_pings")
    op.drop_index(
        "uq_open_ride_per_rider",
        table_name="rides",
        postgresql_where="status IN ('requested', 'assigned', 'picked_up')",
    )
    op.drop_index(op.f("ix_rides_rider_membership_id_requested_for"), table_name="rides")
    op.drop_index(op.f("ix_rides_event_id_status_changed_at"), table_name="rides")
    op.drop_index(op.f("ix_rides_event_id_requested_for_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_event_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_driver_membership_id_requested_for"), table_name="rides")
    op.drop_index(op.f("ix_rides_cancelled_by"), table_name="rides")
    op.drop_index(
        "ix_open_rides",
        table_name="rides",
        postgresql_where="status IN ('requested', 'assigned', 'picked_up')",
    )
    op.drop_index(
        "ix_active_rides_by_vehicle",
        table_name="rides",
        postgresql_where="status IN ('assigned', 'picked_up')",
    )
    op.drop_table("rides")
    op.drop_index(op.f("ix_match_groups_group_id"), table_name="match_groups")
    op.drop_table("match_groups")
    op.drop_index(
        "uq_open_duty_per_vehicle", table_name="duty_sessions", postgresql_where="ended_at IS NULL"
    )
    op.drop_index(
        "uq_open_duty_per_driver", table_name="duty_sessions", postgresql_where="ended_at IS NULL"
    )
    op.drop_index(op.f("ix_duty_sessions_membership_id"), table_name="duty_sessions")
    op.drop_index(op.f("ix_duty_sessions_event_id"), table_name="duty_sessions")
    op.drop_table("duty_sessions")
    op.drop_index("uq_plate", table_name="vehicles", postgresql_where="NOT archived")
    op.drop_index(op.f("ix_vehicles_event_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_driver_membership_id"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(op.f("ix_photos_user_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_stop_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_outgoing_mails_user_id"), table_name="outgoing_mails")
    op.drop_index(op.f("ix_outgoing_mails_next_attempt_at"), table_name="outgoing_mails")
    op.drop_index(op.f("ix_outgoing_mails_membership_id"), table_name="outgoing_mails")
    op.drop_table("outgoing_mails")
    op.drop_index(op.f("ix_matches_event_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_invitations_membership_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_group_members_membership_id"), table_name="group_members")
    op.drop_table("group_members")
    op.drop_index(op.f("ix_file_imports_event_id"), table_name="file_imports")
    op.drop_table("file_imports")
    op.drop_index(op.f("ix_announcements_event_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index("uq_stop_name", table_name="stops", postgresql_where="NOT archived")
    op.drop_index(op.f("ix_stops_event_id"), table_name="stops")
    op.drop_table("stops")
    op.drop_index(op.f("ix_service_hours_event_id"), table_name="service_hours")
    op.drop_table("service_hours")
    op.drop_index(op.f("ix_memberships_event_id_role"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_event_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_groups_event_id"), table_name="groups")
    op.drop_table("groups")
    op.drop_index(op.f("ix_file_exports_event_id"), table_name="file_exports")
    op.drop_table("file_exports")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("events")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_nonces_expires_at"), table_name="sign_in_nonces")
    op.drop_table("sign_in_nonces")
    op.execute("DROP TYPE exportkind")
    op.execute("DROP TYPE exportstatus")
    op.execute("DROP TYPE importkind")
    op.execute("DROP TYPE importstatus")
    op.execute("DROP TYPE locale")
    op.execute("DROP TYPE mailstatus")
    op.execute("DROP TYPE quickreply")
    op.execute("DROP TYPE rideaction")
    op.execute("DROP TYPE ridestatus")
    op.execute("DROP TYPE role")
    op.execute("DROP TYPE stopkind")
