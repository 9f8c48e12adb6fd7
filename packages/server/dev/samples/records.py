"""The records that a sample request refers to. Each one is created on first use."""

from functools import cached_property
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import select

from dev import factories
from dev.identity_provider import DevIdentityProvider
from vozi.database import commit_transaction, db
from vozi.models.events import Event
from vozi.models.imports import ImportKind
from vozi.models.memberships import Group, Membership, Role
from vozi.models.rides import Ride, RideStatus
from vozi.models.stops import Stop
from vozi.schemas.announcements import AnnouncementInput
from vozi.schemas.exports import ExportInput
from vozi.schemas.imports import FileImportOutput
from vozi.services.announcements import send_announcement
from vozi.services.exports.lifecycle import create_export
from vozi.services.imports.requests import read_import, upload_import
from vozi.services.photos.uploads import upload_photo

ROSTER_CSV = b"Name,Email\nAna Horvat,ana@example.com\n"


def build_jpeg() -> bytes:
    output = BytesIO()
    Image.radial_gradient("L").save(output, "JPEG")
    return output.getvalue()


class SampleRecords:
    """The organizer and the stops of rides are reused, so that samples add few rows to lists."""

    def __init__(self, organizer: Membership, identity_provider: DevIdentityProvider) -> None:
        self.organizer = organizer
        self.event: Event = organizer.event
        self.identity_provider = identity_provider

    @cached_property
    def rider(self) -> Membership:
        return factories.create_member(self.event, Role.RIDER)

    @cached_property
    def driver(self) -> Membership:
        return factories.create_on_duty_driver(self.event)

    @cached_property
    def pending_member(self) -> Membership:
        return factories.create_invitation(self.event, email="guest@example.com").membership

    @cached_property
    def group(self) -> Group:
        return factories.create_group(self.event, uuid4().hex)

    @cached_property
    def unused_stop(self) -> Stop:
        return factories.create_stop(self.event, name=f"Unused {uuid4().hex}")

    @cached_property
    def route(self) -> list[Stop]:
        statement = select(Stop).filter_by(event_id=self.event.id, archived=False)
        stops = list(db.session.scalars(statement.order_by(Stop.name).limit(2)))
        return stops + [factories.create_venue(self.event) for _ in range(2 - len(stops))]

    @cached_property
    def requested_ride(self) -> Ride:
        return self.create_ride(RideStatus.REQUESTED, driver=None)

    @cached_property
    def assigned_ride(self) -> Ride:
        return self.create_ride(RideStatus.ASSIGNED, self.driver)

    def create_ride(self, status: RideStatus, driver: Membership | None) -> Ride:
        from_stop, to_stop = self.route
        return factories.create_ride(
            self.event, self.rider, driver, status=status, from_stop=from_stop, to_stop=to_stop
        )

    def create_announcement(self) -> UUID:
        details = AnnouncementInput(
            client_id=uuid4(), body="The bridge is closed.", duration_hours=1, role=Role.COORDINATOR
        )
        announcement = send_announcement(self.organizer, details)
        commit_transaction()
        return announcement.id

    def create_photo(self) -> UUID:
        photo_id = upload_photo(self.unused_stop, build_jpeg())
        commit_transaction()
        return photo_id

    def create_export(self) -> UUID:
        export = create_export(self.event.id, ExportInput(kind="participants", locale="en"))
        commit_transaction()
        return export.id

    def create_import(self, content: bytes = ROSTER_CSV) -> FileImportOutput:
        """Upload a roster. Tasks run in this process, so its preview is ready on return."""
        file_import = upload_import(self.organizer, ImportKind.PARTICIPANTS, content)
        commit_transaction()
        db.session.expire_all()
        return read_import(self.organizer, file_import.id)
