"""The demo event's members and vehicles."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import count

from dev import accounts, factories
from dev.demo.tournament import Tournament
from vozi.clock import get_now
from vozi.models.memberships import Membership, Role

RIDERS_BY_GROUP = {
    "Croatia": ("Ivo Perić", "Mia Jurić", "Lucija Barić", "Filip Radić"),
    "Germany": ("Lena Vogt", "Jan Weber", "Jörg Brandt", "Svenja Krüger"),
    "Norway": ("Nora Lund", "Sindre Bjørnstad", "Ingrid Solheim"),
    "Austria": ("Lukas Gruber", "Theresa Pichler"),
    "Officials": ("Matej Zupan", "Claire Moreau"),
}
# Name, email, role and group of participants who have not redeemed their code.
INVITEES = (
    ("Anja Huber", "anja.huber@example.com", Role.RIDER, "Austria"),
    ("Davor Klarić", "davor.klaric@example.com", Role.DRIVER, "Volunteers"),
    ("Erik Haugen", None, Role.RIDER, "Norway"),
)
# Label, plate, seats, default driver, and whether that driver is on duty.
VEHICLES = (
    ("Van 4", "ZG 4821-KT", 8, accounts.ON_DUTY_DRIVER.name, True),
    ("Car 2", "ZG 1170-AM", 4, accounts.OFF_DUTY_DRIVER.name, False),
    ("Van 1", "ZG 7306-HD", 8, "Josip Vuković", True),
    ("Car 3", "ZG 2954-JB", 4, "Dino Matić", True),
    ("Car 5", "ZG 6617-IP", 4, "Luka Šarić", True),
    ("Van 6", "ZG 3348-GN", 8, "Sara Knežević", True),
    ("Bus 1", "ZG 9052-FL", 30, "Goran Pavić", True),
)

phone_suffixes = count(100)


@dataclass(frozen=True)
class People:
    """`riders` and `drivers` (all on duty) exclude the test accounts."""

    test_rider: Membership
    test_driver: Membership
    riders: list[Membership]
    drivers: list[Membership]


def create_people(tournament: Tournament) -> People:
    create_person(tournament, accounts.ORGANIZER.name, Role.ORGANIZER, "Officials")
    create_person(tournament, accounts.COORDINATOR.name, Role.COORDINATOR, "Volunteers")
    test_rider = create_person(tournament, accounts.RIDER.name, Role.RIDER, "Croatia")
    riders = [
        create_person(tournament, name, Role.RIDER, group_name)
        for group_name, names in RIDERS_BY_GROUP.items()
        for name in names
    ]
    for name, email, role, group_name in INVITEES:
        groups = [tournament.groups[group_name]]
        factories.create_invitation(tournament.event, role, name=name, email=email, groups=groups)
    test_driver, *drivers = create_fleet(tournament)
    return People(test_rider, test_driver, riders, drivers)


def create_fleet(tournament: Tournament) -> list[Membership]:
    """Create the vehicles and their drivers, and return the drivers on duty."""
    event = tournament.event
    on_duty_drivers = []
    for label, plate, seats, driver_name, is_on_duty in VEHICLES:
        driver = create_person(tournament, driver_name, Role.DRIVER, "Volunteers")
        vehicle = factories.create_vehicle(
            event, label=label, plate=plate, seats=seats, driver_membership_id=driver.id
        )
        if is_on_duty:
            factories.create_duty_session(
                driver, vehicle, started_at=get_now() - timedelta(hours=3)
            )
            on_duty_drivers.append(driver)
    factories.create_vehicle(event, label="Van 7", plate="ZG 5583-EC", seats=8)
    return on_duty_drivers


def create_person(tournament: Tournament, name: str, role: Role, group_name: str) -> Membership:
    user = factories.create_user(display_name=name, phone=f"+385 91 555 0{next(phone_suffixes)}")
    for account in accounts.TEST_ACCOUNTS:
        if account.name == name:
            user.auth_subject = account.subject
            user.email = f"{account.subject}@example.com"
    groups = [tournament.groups[group_name]]
    return factories.create_member(
        tournament.event, role, name, user=user, email=user.email, groups=groups
    )
