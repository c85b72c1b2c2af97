import asyncio
from email.message import EmailMessage
from unittest.mock import AsyncMock, create_autospec

import aiosmtplib
from pydantic import AnyUrl

from lotwerk.mail import create_smtp_transport, deliver_mail


def test_transport_is_absent_without_smtp_url(settings):
    assert create_smtp_transport(settings.model_copy(update={"smtp_url": None})) is None


def test_transport_connects_as_the_smtp_url_says(settings, monkeypatch):
    monkeypatch.setattr(aiosmtplib, "send", create_autospec(aiosmtplib.send))
    smtp_url = AnyUrl("smtps://mail%40lotwerk.example:p%2Fw@smtp.lotwerk.example:465")
    transport = create_smtp_transport(settings.model_copy(update={"smtp_url": smtp_url}))
    message = EmailMessage()

    asyncio.run(transport(message))

    aiosmtplib.send.assert_awaited_once_with(
        message,
        hostname="smtp.lotwerk.example",
        port=465,
        username="mail@lotwerk.example",
        password="p/w",
        use_tls=True,
    )


def test_failed_delivery_is_logged(caplog):
    transport = AsyncMock(side_effect=aiosmtplib.SMTPConnectError("refused"))

    asyncio.run(deliver_mail(transport, EmailMessage()))

    assert caplog.messages == ["mail delivery failed"]
