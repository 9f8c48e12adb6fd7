"""Notifies a ride's rider and drivers of a change that someone else made."""

from uuid import UUID

from vozi.models.memberships import Role
from vozi.models.rides import RideAction
from vozi.schemas.notifications import NotificationKind, UserNotificationOutput
from vozi.schemas.rides import RideUpdated
from vozi.services.notifications.delivery import send_notification
from vozi.services.publishing.recipients import Recipient

# Dispatchers follow these changes on the board.
KINDS_BY_ACTION: dict[RideAction | None, dict[Role, NotificationKind]] = {
    RideAction.REQUEST: {Role.RIDER: NotificationKind.RIDE_BOOKED},
    RideAction.CLAIM: {Role.RIDER: NotificationKind.DRIVER_ASSIGNED},
    RideAction.ASSIGN: {
        Role.RIDER: NotificationKind.DRIVER_ASSIGNED,
        Role.DRIVER: NotificationKind.RIDE_ASSIGNED,
    },
    RideAction.REASSIGN: {
        Role.RIDER: NotificationKind.DRIVER_CHANGED,
        Role.DRIVER: NotificationKind.RIDE_ASSIGNED,
    },
    RideAction.UNASSIGN: {Role.RIDER: NotificationKind.DRIVER_UNASSIGNED},
    RideAction.EDIT: {
        Role.RIDER: NotificationKind.RIDE_EDITED,
        Role.DRIVER: NotificationKind.RIDE_EDITED,
    },
    RideAction.CANCEL: {
        Role.RIDER: NotificationKind.RIDE_CANCELLED,
        Role.DRIVER: NotificationKind.RIDE_CANCELLED,
    },
    RideAction.NO_SHOW: {Role.RIDER: NotificationKind.NO_SHOW},
}
VEHICLE_CHANGE_KINDS = {
    Role.RIDER: NotificationKind.VEHICLE_CHANGED,
    Role.DRIVER: NotificationKind.VEHICLE_CHANGED,
}


def notify_ride_members(
    update: RideUpdated, recipients: list[Recipient], previous_driver_id: UUID | None
) -> None:
    kinds_by_role = choose_kinds(update, previous_driver_id)
    for recipient in recipients:
        if recipient.role in kinds_by_role:
            notify_ride_member(update, recipient, kinds_by_role[recipient.role])


def choose_kinds(
    update: RideUpdated, previous_driver_id: UUID | None
) -> dict[Role, NotificationKind]:
    driver = update.ride.driver
    has_same_driver = driver is not None and driver.membership_id == previous_driver_id
    if update.action is RideAction.REASSIGN and has_same_driver:
        return VEHICLE_CHANGE_KINDS
    return KINDS_BY_ACTION.get(update.action, {})


def notify_ride_member(update: RideUpdated, recipient: Recipient, kind: NotificationKind) -> None:
    if recipient.membership_id == update.actor_membership_id:
        return
    ride = update.ride
    notification = UserNotificationOutput(
        kind=kind,
        event_id=ride.event_id,
        subject_id=ride.id,
        body=f"{ride.from_stop.name} → {ride.to_stop.name}",
        person_name=ride.driver.name if ride.driver and recipient.role is Role.RIDER else None,
    )
    send_notification(notification, [recipient])
