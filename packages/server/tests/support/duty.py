"""Requests that read, start and end a driver's duty."""

from tests.support.clients import sign_in


def get_duty(driver):
    return sign_in(driver).get(f"/events/{driver.event_id}/duty").json


def start_duty(driver, vehicle, **fields):
    body = {"vehicleId": vehicle.id} | fields
    return sign_in(driver).post(f"/events/{driver.event_id}/duty/start", json=body)


def end_duty(driver, **fields):
    return sign_in(driver).post(f"/events/{driver.event_id}/duty/end", json=fields)
