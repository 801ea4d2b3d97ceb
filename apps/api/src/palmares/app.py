from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from palmares.auth.router import router as auth_router
from palmares.database import Database
from palmares.error_handlers import add_error_handlers
from palmares.errors import ErrorResponse
from palmares.services import Services
from palmares.settings import Settings


def create_app(settings: Settings, services: Services) -> FastAPI:
    database = Database(settings)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        yield
        await database.engine.dispose()

    app = FastAPI(
        title="Palmarés",
        version=version("palmares"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.database = database
    add_error_handlers(app)
    app.include_router(auth_router)
    return app
