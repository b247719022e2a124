import aiosmtplib
import pytest

from sliprow.mail.service import build_message, send_mail
from tests.support.users import create_email


def refuse_recipients(monkeypatch, mail_catcher, reply):
    async def reply_to_recipient(_server, _session, _envelope, _address, _options):
        return reply

    monkeypatch.setattr(mail_catcher, "handle_RCPT", reply_to_recipient, raising=False)


def test_permanently_refused_recipient_is_not_retried(context, mail_catcher, monkeypatch):
    email = create_email()
    refuse_recipients(monkeypatch, mail_catcher, "550 No such user")

    send_mail(context, "access_lost", email)

    assert mail_catcher.get_messages(email) == []


def test_temporarily_refused_recipient_raises_for_a_retry(context, mail_catcher, monkeypatch):
    refuse_recipients(monkeypatch, mail_catcher, "451 Try again later")

    with pytest.raises(aiosmtplib.SMTPRecipientsRefused):
        send_mail(context, "access_lost", create_email())


def test_password_is_not_sent_to_a_server_without_tls(create_client, smtp_server):
    client = create_client(smtp_url=f"smtp://user:password@127.0.0.1:{smtp_server.port}")

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        send_mail(client.app.state.context, "access_lost", create_email())


def test_line_break_in_a_recipient_cannot_add_a_header(context):
    with pytest.raises(ValueError, match="linefeed"):
        build_message(context.settings, "access_lost", "a@example.com\nBcc: b@example.com", {})
