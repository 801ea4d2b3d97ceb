"""The production entry point: `uvicorn palmares.main:app`."""

from palmares.app import create_app
from palmares.auth.mailer import SmtpMailer
from palmares.catalogue.postgres import PostgresGameCatalogue
from palmares.logs import configure_logging
from palmares.services import Services
from palmares.settings import Settings, SmtpSettings

configure_logging()
settings = Settings()
app = create_app(
    settings, Services(mailer=SmtpMailer(SmtpSettings()), catalogue=PostgresGameCatalogue())
)
