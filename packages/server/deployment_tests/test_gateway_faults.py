from sqlalchemy import update

from deployment_tests.faults import stop_service
from deployment_tests.mail import count_delivered_mail, invite_by_mail
from dev.topology.processes import wait_until
from tests.support.photos import build_image
from vozi.clock import get_now
from vozi.database import db
from vozi.models.mail import OutgoingMail


def skip_retry_delay():
    db.session.execute(update(OutgoingMail).values(next_attempt_at=get_now()))
    db.session.commit()


def test_mail_is_delivered_once_after_an_smtp_outage(topology, sign_in, organizer):
    with stop_service(topology.smtp):
        address = invite_by_mail(sign_in(organizer))
        wait_until(lambda: "SMTP server is unavailable" in topology.worker.read_log(), "an attempt")

    skip_retry_delay()

    assert count_delivered_mail(topology, address) == 1


def test_s3_outage_refuses_uploads_and_keeps_the_acknowledged_photo(topology, sign_in, rider):
    client = sign_in(rider).connect()
    photo_id = client.request("PUT", "/me/photo", files={"file": build_image()}).json()["photoId"]
    client.wait_for_event("account.updated")

    with stop_service(topology.s3):
        refusal = client.request("PUT", "/me/photo", files={"file": build_image()})

    assert refusal.status_code == 503
    assert client.get("/me").json()["user"]["photoId"] == photo_id
    assert client.get(f"/photos/{photo_id}").status_code == 200
