"""An SMTP server that keeps what it receives, and the routes that show it."""

from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.rendering import render_dev_page


@dataclass(frozen=True)
class CaughtMessage:
    recipient: str
    subject: str
    body: str


class MailCatcher:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self._messages: list[CaughtMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            caught = CaughtMessage(recipient, str(message["Subject"]), message.get_content())
            self._messages.append(caught)
        return "250 OK"

    def get_messages(self, recipient: str) -> list[CaughtMessage]:
        return [message for message in self._messages if message.recipient == recipient]

    def create_router(self) -> APIRouter:
        router = APIRouter()

        @router.get("/mail")
        async def show_mail() -> HTMLResponse:
            return render_dev_page("mail.html", messages=self._messages)

        @router.get("/control/logins/{email}/mail")
        async def list_login_mail(email: str) -> list[CaughtMessage]:
            return self.get_messages(email)

        return router
