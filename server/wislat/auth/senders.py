import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from wislat.auth.identity import Channel, Identity
from wislat.config import Settings

APP_NAME = "وصلت"
SUBJECT = "رمز الدخول إلى وصلت"
# One SMS holds 70 Arabic characters.
BODY_TEMPLATE = "رمز الدخول إلى وصلت: {code}\nصالح لمدة 10 دقائق. لا تشاركه مع أحد."


class CodeSender(Protocol):
    def supports_channel(self, channel: Channel) -> bool: ...

    def send_code(self, identity: Identity, code: str) -> None:
        """Deliver `code`, or raise `OSError`, the base class of SMTP and TLS errors."""


class SmtpCodeSender:
    """Sends codes by SMTP over verified TLS. Phone codes go to an SMTP-to-SMS gateway."""

    def __init__(self, settings: Settings) -> None:
        if settings.smtp_host is None or settings.smtp_from is None:
            raise ValueError("SMTP_HOST and SMTP_FROM must be set.")
        self._settings = settings
        self._host = settings.smtp_host
        self._from_address = settings.smtp_from
        self._tls_context = ssl.create_default_context()

    def supports_channel(self, channel: Channel) -> bool:
        return channel == "email" or self._settings.sms_gateway_address is not None

    def send_code(self, identity: Identity, code: str) -> None:
        settings = self._settings
        message = self._build_message(self._get_recipient(identity), code)
        with self._open_connection() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self._tls_context)
            if settings.smtp_username is not None:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        port, timeout = self._settings.smtp_port, self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(self._host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(self._host, port, timeout=timeout)

    def _get_recipient(self, identity: Identity) -> str:
        gateway_address = self._settings.sms_gateway_address
        if identity.channel == "phone" and gateway_address is not None:
            return gateway_address.replace("{number}", identity.value.removeprefix("+"))
        return identity.value

    def _build_message(self, recipient: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr((APP_NAME, self._from_address))
        message["To"] = recipient
        message["Subject"] = SUBJECT
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._from_address.rpartition("@")[2])
        message.set_content(BODY_TEMPLATE.format(code=code), cte="base64")
        return message
