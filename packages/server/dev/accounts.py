"""The test accounts that the development sign-in offers."""

from typing import NamedTuple

DEMO_EVENT_CODE = "ZAGREB27"


class Account(NamedTuple):
    subject: str
    name: str
    description: str


RIDER = Account("ana.kovac", "Ana Kovač", "Rider")
ON_DUTY_DRIVER = Account("marko.babic", "Marko Babić", "Driver, on duty")
OFF_DUTY_DRIVER = Account("petra.novak", "Petra Novak", "Driver, off duty")
COORDINATOR = Account("ivana.horvat", "Ivana Horvat", "Coordinator")
ORGANIZER = Account("tomislav.maric", "Tomislav Marić", "Organizer")
UNINVITED_USER = Account("jonas.keller", "Jonas Keller", f"No access yet; code {DEMO_EVENT_CODE}")

TEST_ACCOUNTS = (RIDER, ON_DUTY_DRIVER, OFF_DUTY_DRIVER, COORDINATOR, ORGANIZER, UNINVITED_USER)
