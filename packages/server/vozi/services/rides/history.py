"""A ride's audit entries, as dispatchers see them."""

from uuid import UUID

from sqlalchemy import bindparam, select

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.rides import RideAuditEntry
from vozi.models.vehicles import Vehicle
from vozi.schemas.people import PersonOutput
from vozi.schemas.rides import RideHistoryOutput
from vozi.schemas.vehicles import VehicleSummaryOutput
from vozi.services.columns import PersonColumns, join_people, select_object
from vozi.services.rides.lookup import get_actor_ride

ACTOR = PersonColumns(RideAuditEntry.actor_membership_id)
DRIVER = PersonColumns(RideAuditEntry.driver_membership_id)

ENTRIES_BY_RIDE = join_people(
    select(
        RideAuditEntry.version,
        RideAuditEntry.action,
        RideAuditEntry.occurred_at,
        select_object("actor", ACTOR, PersonOutput),
        select_object("driver", DRIVER, PersonOutput),
        select_object("vehicle", Vehicle, VehicleSummaryOutput),
    )
    .select_from(RideAuditEntry)
    .outerjoin(Vehicle, Vehicle.id == RideAuditEntry.vehicle_id)
    .where(RideAuditEntry.ride_id == bindparam("ride_id"))
    .order_by(RideAuditEntry.version),
    ACTOR,
    DRIVER,
)


def read_ride_history(dispatcher: Membership, ride_id: UUID) -> RideHistoryOutput:
    ride = get_actor_ride(dispatcher, ride_id)
    return RideHistoryOutput(items=db.session.execute(ENTRIES_BY_RIDE, {"ride_id": ride.id}).all())
