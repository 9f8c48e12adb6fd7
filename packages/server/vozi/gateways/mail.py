"""Delivery of mail over SMTP."""

import smtplib
import ssl
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

from vozi.settings import SmtpSettings

# Fixed, because Flask-Mail corrupts a long sender name that is not ASCII.
SENDER_NAME = "Vozi"
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class RenderedMail:
    recipient: str
    subject: str
    text: str
    html: str


class MailServerError(Exception):
    """The server accepts no mail at present."""


@dataclass
class MailRefusedError(Exception):
    """The server refused one mail, and can still accept others."""

    smtp_code: int

    @property
    def is_permanent(self) -> bool:
        return self.smtp_code >= 500


SendMail = Callable[[RenderedMail], None]


class MailGateway(Protocol):
    def open_connection(self) -> AbstractContextManager[SendMail]:
        """Yield a function that sends one mail or raises `MailRefusedError`.

        The context raises `MailServerError` when the connection fails.
        """


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify certificates."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(current_app.extensions["mail"])
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.security == "starttls":
            host.starttls(context=tls_context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host

    def send_mail(self, mail: RenderedMail) -> None:
        message = Message(
            sender=(SENDER_NAME, self._settings.sender),
            recipients=[mail.recipient],
            subject=mail.subject,
            body=mail.text,
            html=mail.html,
            extra_headers={"Auto-Submitted": "auto-generated"},
            # Flask-Mail leaves UTF-8 bodies unencoded.
            mail_options=["BODY=8BITMIME"],
        )
        try:
            self.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            [(smtp_code, _reply)] = error.recipients.values()
            raise MailRefusedError(smtp_code) from error
        except smtplib.SMTPDataError as error:
            raise MailRefusedError(error.smtp_code) from error


class SmtpMailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    @contextmanager
    def open_connection(self) -> Iterator[SendMail]:
        try:
            with SmtpConnection(self._settings) as connection:
                yield connection.send_mail
        # This includes the errors of smtplib and ssl.
        except OSError as error:
            raise MailServerError(repr(error)) from error
