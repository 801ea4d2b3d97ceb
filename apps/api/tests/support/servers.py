"""Runs the production entry point in its own processes, on loopback."""

import asyncio
import json
import os
import re
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from websockets.asyncio.client import connect

from tests.support.accounts import generate_email, sign_in_with_code
from tests.support.smtp import SmtpInbox, run_smtp_server

TIMEOUT_SECONDS = 60
WORKER_COUNT = 2
# For each process.
MEMORY_CAP_KILOBYTES = 768 * 1024
COMMAND = [sys.executable, "-m", "uvicorn", "palmares.main:app", "--ws-max-size", "4096"]


async def wait_until(get_value):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (value := await get_value()):  # noqa: ASYNC110
            await asyncio.sleep(0.05)
    return value


@dataclass(frozen=True)
class Server:
    client: httpx.AsyncClient
    inbox: SmtpInbox
    log_path: Path

    def get_worker_pids(self):
        pids = re.findall(r"Started server process \[(\d+)]", self.log_path.read_text())
        return [int(pid) for pid in pids[-WORKER_COUNT:]]

    async def sign_in(self):
        return await sign_in_with_code(self.client, self.inbox, generate_email())

    def connect_socket(self):
        url = self.client.base_url.copy_with(scheme="ws", path="/events")
        return connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS)

    @asynccontextmanager
    async def subscribe(self, account):
        async with self.connect_socket() as socket:
            await socket.send(f'{{"token": "{account.token}"}}')
            assert await receive_event(socket) == {"type": "ready"}
            yield socket


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


def build_environment(settings, smtp_port):
    values = settings.model_dump() | {"secret_key": settings.secret_key.get_secret_value()}
    return {
        **os.environ,
        **{name.upper(): str(value) for name, value in values.items()},
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "codes@example.com",
        "SMTP_TIMEOUT_SECONDS": "3",
    }


@asynccontextmanager
async def run_server(settings, log_path):
    async def read_url():
        log = log_path.read_text()
        assert process.returncode is None, log
        is_started = log.count("Application startup complete") == WORKER_COUNT
        return is_started and re.search(r"running on (\S+)", log)[1]

    async with run_smtp_server() as inbox:
        with log_path.open("w") as log_file:
            process = await asyncio.create_subprocess_exec(
                *["sh", "-c", f'ulimit -d {MEMORY_CAP_KILOBYTES}; exec "$@"', "sh", *COMMAND],
                *["--port", "0", "--workers", str(WORKER_COUNT)],
                *["--timeout-worker-healthcheck", str(TIMEOUT_SECONDS)],
                env=build_environment(settings, inbox.port),
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            async with httpx.AsyncClient(
                base_url=await wait_until(read_url),
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
                # A new connection for each request, so that both workers get some.
                limits=httpx.Limits(max_keepalive_connections=0),
            ) as client:
                yield Server(client, inbox, log_path)
        finally:
            process.terminate()
            await process.wait()
