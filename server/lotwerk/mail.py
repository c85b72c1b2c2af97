"""Mail delivery through the operator's SMTP server."""

import logging
from email.message import EmailMessage
from email.utils import make_msgid
from urllib.parse import unquote

import aiosmtplib

from lotwerk.errors import ErrorCode, ServiceUnavailableError
from lotwerk.resources import MailTransport, Resources
from lotwerk.settings import Settings

logger = logging.getLogger(__name__)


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


def get_mail_transport(resources: Resources) -> MailTransport:
    if resources.send_mail is None:
        raise ServiceUnavailableError(ErrorCode.MAIL_UNAVAILABLE, "SMTP_URL is not set")
    return resources.send_mail


def build_mail(resources: Resources, *, recipient: str, subject: str, body: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = resources.settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = resources.get_current_time()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(body)
    return message


async def deliver_mail(transport: MailTransport, message: EmailMessage) -> None:
    """Send `message` after the response, when a failure can only be logged."""
    try:
        await transport(message)
    except (aiosmtplib.SMTPException, OSError):
        logger.exception("mail delivery failed")
