from collections import defaultdict
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class Mailbox:
    """An aiosmtpd handler that keeps the delivered mails by recipient."""

    def __init__(self):
        self.port = find_free_port()
        self.mails = defaultdict(list)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        for recipient in envelope.rcpt_tos:
            self.mails[recipient].append(
                message_from_bytes(envelope.content, policy=policy.default)
            )
        return "250 OK"

    def get_last_code(self, email):
        return self.mails[email][-1]["Subject"][:6]


@contextmanager
def start_smtp_server(**controller_options):
    mailbox = Mailbox()
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, **controller_options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
