"""What an entry point hands to `create_app`, and how routes receive it."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from palmares.auth.mailer import Mailer
from palmares.catalogue.interface import GameCatalogue
from palmares.settings import Settings


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    catalogue: GameCatalogue


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppServices = Annotated[Services, Depends(get_services)]
AppSettings = Annotated[Settings, Depends(get_settings)]
