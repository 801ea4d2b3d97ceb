"""The application with its development stand-ins. `dev.serve` runs it."""

from ipaddress import ip_address
from pathlib import Path
from tempfile import gettempdir
from typing import Literal

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl, SecretStr

from dev.console_mailer import ConsoleMailer
from dev.databases import API_DIRECTORY, DEFAULT_DATABASE_URL
from dev.fake_catalogue import FakeGameCatalogue
from palmares.app import create_app
from palmares.catalogue.postgres import PostgresGameCatalogue
from palmares.errors import ErrorCode, NotFoundError
from palmares.services import Services
from palmares.settings import Settings

RAISED_RATE_LIMIT = 1_000_000


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: int = 5
    secret_key: SecretStr = SecretStr("palmares-development-signing-key-0123456789")
    media_directory: Path = API_DIRECTORY / ".media"
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
    inbox_directory: Path = Path(gettempdir())
    catalogue: Literal["fake", "postgres"] = "fake"

    code_request_limit_per_email: int = RAISED_RATE_LIMIT
    code_request_limit_per_address: int = RAISED_RATE_LIMIT
    verification_limit_per_address: int = RAISED_RATE_LIMIT
    join_limit_per_user: int = RAISED_RATE_LIMIT
    join_limit_per_address: int = RAISED_RATE_LIMIT


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    mailer = ConsoleMailer(settings.inbox_directory)
    catalogue = PostgresGameCatalogue() if settings.catalogue == "postgres" else FakeGameCatalogue()
    app = create_app(settings, Services(mailer=mailer, catalogue=catalogue))
    # The browser preview has an origin of its own. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.get("/dev/inbox", include_in_schema=False)
    async def get_latest_code(email: str, request: Request) -> dict[str, str]:
        is_loopback = request.client is not None and ip_address(request.client.host).is_loopback
        code = mailer.read_code(email) if is_loopback else None
        if code is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, "no code was sent to this email")
        return {"code": code}

    return app
