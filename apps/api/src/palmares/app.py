import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from palmares.accounts.router import router as accounts_router
from palmares.auth.router import router as auth_router
from palmares.catalogue.router import router as catalogue_router
from palmares.database import Database
from palmares.error_handlers import add_error_handlers
from palmares.errors import ErrorResponse
from palmares.events.listener import EventListener
from palmares.events.router import router as events_router
from palmares.health import router as health_router
from palmares.jobs import run_scheduler
from palmares.leagues.join_page import router as join_page_router
from palmares.leagues.router import router as leagues_router
from palmares.logs import RequestLogMiddleware
from palmares.matches.router import router as matches_router
from palmares.media.router import router as media_router
from palmares.media.storage import MediaStorage
from palmares.middleware import BodyLimitMiddleware, ProtocolVersionMiddleware
from palmares.services import Services
from palmares.settings import Settings
from palmares.sync.router import router as sync_router

# A pull page allocates some 100,000 objects. At the default of 700, the cycle collector takes
# half of the pull's time.
GC_ALLOCATION_THRESHOLD = 50_000


def create_app(settings: Settings, services: Services) -> FastAPI:
    database = Database(settings)
    event_listener = EventListener(settings.database_url)
    media_storage = MediaStorage(settings.media_directory, database)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        async with event_listener.run(), run_scheduler(database, media_storage):
            yield
        await database.engine.dispose()

    app = FastAPI(
        title="Palmarés",
        version=version("palmares"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs=None,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.database = database
    app.state.event_listener = event_listener
    app.state.media_storage = media_storage

    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ProtocolVersionMiddleware)
    app.add_middleware(RequestLogMiddleware)

    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(accounts_router)
    app.include_router(leagues_router)
    app.include_router(join_page_router)
    app.include_router(matches_router)
    app.include_router(sync_router)
    app.include_router(media_router)
    app.include_router(catalogue_router)
    app.include_router(events_router)
    return app
