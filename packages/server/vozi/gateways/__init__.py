"""Connections to external systems. An entry point passes them to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from vozi.gateways.identity import IdentityGateway
from vozi.gateways.mail import MailGateway
from vozi.gateways.push import PushGateway
from vozi.gateways.storage import StorageGateway


@dataclass(frozen=True)
class Gateways:
    identity: IdentityGateway
    mail: MailGateway
    push: PushGateway
    storage: StorageGateway


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
