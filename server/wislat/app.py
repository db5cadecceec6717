from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from wislat import health
from wislat.account import router as account
from wislat.auth import router as auth
from wislat.auth.senders import CodeSender
from wislat.config import Settings
from wislat.database import create_database_engine
from wislat.error_handlers import add_error_handlers
from wislat.jobs import create_scheduler
from wislat.middleware import BodyLimitMiddleware, UnhandledErrorMiddleware
from wislat.sync import router as sync


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.engine)
    scheduler.start()
    yield
    scheduler.shutdown()
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without their configuration, which is enough for the OpenAPI file."""
    app = FastAPI(
        title="Wislat",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    for feature in (auth, sync, account, health):
        app.include_router(feature.router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    return app


def create_app(settings: Settings, code_sender: CodeSender) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings)
    app.state.code_sender = code_sender
    return app
