import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from functools import partial

from aiosmtpd.smtp import SMTP, AuthResult


class SmtpInbox:
    """An aiosmtpd handler. While `is_responsive` is clear, deliveries hang."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.logins = []
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        await self.is_responsive.wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def authenticate(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)

    def get_code(self, email):
        message = next(message for message in reversed(self.messages) if message["To"] == email)
        return re.search(r"\d{6}", message.get_content())[0]


@asynccontextmanager
async def run_smtp_server(implicit_tls_context=None, **smtp_options):
    inbox = SmtpInbox()
    create_protocol = partial(
        SMTP,
        inbox,
        hostname="localhost",
        enable_SMTPUTF8=True,
        authenticator=inbox.authenticate,
        **smtp_options,
    )
    server = await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=implicit_tls_context
    )
    inbox.port = server.sockets[0].getsockname()[1]
    try:
        yield inbox
    finally:
        server.close()
