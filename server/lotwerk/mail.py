"""Mail delivery through the operator's SMTP server."""

from email.message import EmailMessage
from urllib.parse import unquote

import aiosmtplib

from lotwerk.resources import MailTransport
from lotwerk.settings import Settings


def create_smtp_transport(settings: Settings) -> MailTransport | None:
    smtp_url = settings.smtp_url
    if smtp_url is None:
        return None

    async def send_mail(message: EmailMessage) -> None:
        await aiosmtplib.send(
            message,
            hostname=smtp_url.host,
            port=smtp_url.port,
            username=smtp_url.username and unquote(smtp_url.username),
            password=smtp_url.password and unquote(smtp_url.password),
            use_tls=smtp_url.scheme == "smtps",
        )

    return send_mail
