import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from anyio import fail_after
from pydantic import AnyUrl, NameEmail

from dibsbook.errors import MailUnavailableError
from dibsbook.network import is_loopback_host

logger = logging.getLogger(__name__)

# Shorter than the app's request timeout, so that the seller is told the cause.
SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_mail(self, recipient: str, message: EmailMessage) -> None:
        """Deliver `message`, or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, url: AnyUrl, sender: NameEmail) -> None:
        self._url = url
        self._sender = sender

    async def send_mail(self, recipient: str, message: EmailMessage) -> None:
        sender = Address(self._sender.name, addr_spec=self._sender.email)
        username, _, domain = recipient.rpartition("@")
        message["From"] = sender
        message["To"] = Address(username=username, domain=domain)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.domain)

        host = (self._url.host or "").strip("[]")
        uses_implicit_tls = self._url.scheme == "smtps"
        try:
            with fail_after(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    recipients=[recipient],
                    hostname=host,
                    port=self._url.port,
                    username=self._url.username and unquote(self._url.username),
                    password=self._url.password and unquote(self._url.password),
                    use_tls=uses_implicit_tls,
                    start_tls=not uses_implicit_tls and not is_loopback_host(host),
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's text can quote the recipient, so only its type is logged.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError from error
