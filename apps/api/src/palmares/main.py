"""The production entry point: `uvicorn palmares.main:app`."""

import logging
import sys

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from palmares.app import create_app
from palmares.auth.mailer import SmtpMailer
from palmares.catalogue.postgres import PostgresGameCatalogue
from palmares.logs import configure_logging
from palmares.services import Services
from palmares.settings import Settings, SmtpSettings

configure_logging()
try:
    settings = Settings()
    smtp_settings = SmtpSettings()
except ValidationError as error:
    logging.getLogger(__name__).critical("invalid settings: %s", error)
    # With any other exit code, uvicorn's supervisor would restart the worker forever.
    sys.exit(STARTUP_FAILURE)

app = create_app(
    settings, Services(mailer=SmtpMailer(smtp_settings), catalogue=PostgresGameCatalogue())
)
