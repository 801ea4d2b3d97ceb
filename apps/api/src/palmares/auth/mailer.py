import asyncio
import logging
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from palmares.auth.schemas import Locale
from palmares.errors import ErrorCode, UnavailableError
from palmares.settings import SmtpSettings

logger = logging.getLogger(__name__)

SUBJECTS: dict[Locale, str] = {
    "en": "Your Palmarés sign-in code",
    "es": "Tu código para entrar en Palmarés",
}
BODIES: dict[Locale, str] = {
    "en": (
        "Your code is {code}\n\n"
        "Enter it in Palmarés within 10 minutes. It works once.\n\n"
        "If you did not ask for it, you can ignore this email.\n"
    ),
    "es": (
        "Tu código es {code}\n\n"
        "Escríbelo en Palmarés antes de 10 minutos. Solo sirve una vez.\n\n"
        "Si no lo has pedido, puedes ignorar este correo.\n"
    ),
}


class Mailer(Protocol):
    async def send_code(self, email: str, code: str, locale: Locale) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        settings = self.settings
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.timeout_seconds):
                await aiosmtplib.send(
                    self.build_message(email, code, locale),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's message can quote the recipient, so only its type is logged.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise UnavailableError(
                ErrorCode.EMAIL_UNAVAILABLE, "the SMTP server did not accept the message"
            ) from error

    def build_message(self, email: str, code: str, locale: Locale) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Palmarés", self.settings.sender))
        message["To"] = email
        message["Subject"] = SUBJECTS[locale]
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self.settings.sender.rpartition("@")[2])
        message.set_content(BODIES[locale].format(code=code))
        return message
