from email.message import EmailMessage

from dibsbook.sync.change_feed import ChangeFeed


class TerminalMailer:
    async def send_mail(self, recipient: str, message: EmailMessage) -> None:
        print(f"Mail to {recipient}: {message['Subject']}", flush=True)


class InProcessChangeFeed(ChangeFeed):
    async def relay_changes(self) -> None:
        while True:
            for seller_id in await self._take_pending_seller_ids():
                self._notify_subscribers(seller_id)
