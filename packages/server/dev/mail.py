"""A mail gateway that delivers nothing."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from vozi.clock import get_now
from vozi.gateways.mail import RenderedMail, SendMail

logger = logging.getLogger(__name__)


class FakeMailGateway:
    """Keeps each mail in `sent_mails`, and writes its text and HTML to `output_directory`."""

    def __init__(self, output_directory: Path) -> None:
        self.sent_mails: list[RenderedMail] = []
        self._output_directory = output_directory

    @contextmanager
    def open_connection(self) -> Iterator[SendMail]:
        self._output_directory.mkdir(parents=True, exist_ok=True)
        yield self._store_mail

    def _store_mail(self, mail: RenderedMail) -> None:
        self.sent_mails.append(mail)
        path = self._output_directory / f"{get_now():%Y%m%d-%H%M%S}-{uuid4().hex[:8]}.html"
        path.write_text(mail.html, encoding="utf-8")
        path.with_suffix(".txt").write_text(
            f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}", encoding="utf-8"
        )
        logger.info("Wrote a mail to %s", path)
