import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class SmtpInbox:
    """An aiosmtpd handler. While `is_responsive` is clear, deliveries hang."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        await self.is_responsive.wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_code(self, email):
        message = next(message for message in reversed(self.messages) if message["To"] == email)
        return re.search(r"\d{6}", message.get_content())[0]


@asynccontextmanager
async def run_smtp_server():
    inbox = SmtpInbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(
        lambda: SMTP(inbox, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    inbox.port = server.sockets[0].getsockname()[1]
    try:
        yield inbox
    finally:
        server.close()
