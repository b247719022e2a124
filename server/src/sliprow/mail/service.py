"""Sends plain-text mail through the SMTP server at SMTP_URL."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog
from jinja2 import Environment, PackageLoader, StrictUndefined

from sliprow.context import AppContext
from sliprow.settings import Settings

TIMEOUT_SECONDS = 20
FIRST_PERMANENT_REPLY_CODE = 500

environment = Environment(
    loader=PackageLoader("sliprow.mail"), undefined=StrictUndefined, trim_blocks=True
)
logger = structlog.get_logger()


def send_mail(context: AppContext, template: str, recipient: str, **variables: object) -> None:
    message = build_message(context.settings, template, recipient, variables)
    try:
        asyncio.run(_deliver_message(context.settings, message, recipient))
    except aiosmtplib.SMTPRecipientsRefused as error:
        if error.recipients[0].code < FIRST_PERMANENT_REPLY_CODE:
            raise
        logger.warning("mail_recipient_refused", reply_code=error.recipients[0].code)


def build_message(
    settings: Settings, template: str, recipient: str, variables: dict[str, object]
) -> EmailMessage:
    """The template's first line is the subject, and the body follows a blank line."""
    text = environment.get_template(f"{template}.txt").render(
        variables, contact_email=settings.contact_email
    )
    subject, body = text.split("\n\n", maxsplit=1)
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    return message


async def _deliver_message(settings: Settings, message: EmailMessage, recipient: str) -> None:
    url = urlsplit(settings.smtp_url.get_secret_value())
    uses_implicit_tls = url.scheme == "smtps"
    # None upgrades the connection if the server offers it. A password never travels without TLS.
    requires_start_tls = True if url.username and not uses_implicit_tls else None
    await aiosmtplib.send(
        message,
        recipients=[recipient],
        hostname=url.hostname,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=uses_implicit_tls,
        start_tls=requires_start_tls,
        timeout=TIMEOUT_SECONDS,
    )
