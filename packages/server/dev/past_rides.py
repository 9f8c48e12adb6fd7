"""A route through which an end-to-end test gives a driver a past duty session and its rides."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, request

from dev import factories
from vozi.database import db
from vozi.models.memberships import Membership, Role
from vozi.models.rides import RideStatus
from vozi.models.stops import Stop
from vozi.routes.authorization import allow_anonymous
from vozi.schemas.base import InputSchema

blueprint = Blueprint("dev_past_rides", __name__, url_prefix="/dev")


class PastRideScenario(InputSchema):
    from_stop_id: UUID
    to_stop_id: UUID
    requested_for: datetime
    passengers: int
    # Null makes the ride a no-show.
    wait_minutes: float | None


class PastDutyScenario(InputSchema):
    started_at: datetime
    ended_at: datetime
    rides: list[PastRideScenario]


@blueprint.post("/members/<uuid:membership_id>/past-duty")
@allow_anonymous
def create_past_duty(membership_id: UUID) -> tuple[str, HTTPStatus]:
    scenario = PastDutyScenario.model_validate(request.get_json())
    driver = db.session.get_one(Membership, membership_id)
    rider = factories.create_member(driver.event, Role.RIDER)
    vehicle = factories.create_vehicle(driver.event)
    factories.create_duty_session(
        driver, vehicle, started_at=scenario.started_at, ended_at=scenario.ended_at
    )
    for ride in scenario.rides:
        wait = None if ride.wait_minutes is None else timedelta(minutes=ride.wait_minutes)
        factories.create_ride(
            driver.event,
            rider,
            driver,
            vehicle_id=vehicle.id,
            from_stop=db.session.get_one(Stop, ride.from_stop_id),
            to_stop=db.session.get_one(Stop, ride.to_stop_id),
            passengers=ride.passengers,
            requested_for=ride.requested_for,
            status=RideStatus.NO_SHOW if wait is None else RideStatus.ARRIVED,
            picked_up_at=None if wait is None else ride.requested_for + wait,
        )
    return "", HTTPStatus.NO_CONTENT
