"""Requests that report and read positions."""

from datetime import timedelta

from sqlalchemy import select

from tests.support.clients import sign_in
from vozi.clock import get_now
from vozi.database import db
from vozi.models.pings import LocationPing


def build_ping(member, age_seconds=0, **fields):
    at = get_now() - timedelta(seconds=age_seconds)
    position = {"lat": 45.82, "lng": 15.98, "accuracyM": 8, "at": at.isoformat()}
    return {"eventId": str(member.event_id)} | position | fields


def post_ping(member, **fields):
    return sign_in(member).post("/pings", json=build_ping(member, **fields))


def list_stored_pings():
    return db.session.scalars(select(LocationPing).order_by(LocationPing.at)).all()


def get_tracking(member, ride):
    return sign_in(member).get(f"/rides/{ride.id}/tracking").json["tracking"]


def get_vehicle_positions(dispatcher):
    return sign_in(dispatcher).get(f"/events/{dispatcher.event_id}/vehicle-positions").json["items"]
