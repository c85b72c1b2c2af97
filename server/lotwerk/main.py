"""Builds the server. Run it with `uvicorn --factory lotwerk.main:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from sqlalchemy.ext.asyncio import async_sessionmaker

from lotwerk.background import run_background_tasks
from lotwerk.body_limit import BodyLimitMiddleware
from lotwerk.chat.sockets import CHAT_EVENT_HANDLERS
from lotwerk.database import create_engine
from lotwerk.error_handlers import register_error_handlers
from lotwerk.errors import ErrorResponse
from lotwerk.events.sockets import create_socket_server
from lotwerk.files.store import create_file_store
from lotwerk.log_format import configure_logging
from lotwerk.mail import create_smtp_transport
from lotwerk.request_log import RequestLogMiddleware
from lotwerk.resources import Clock, FileStore, MailTransport, Resources, get_system_time
from lotwerk.routers import ROUTERS
from lotwerk.settings import Settings

GC_ALLOCATION_THRESHOLD = 50_000
UNCOMPRESSED_TYPES = ("image/*", "application/pdf", "application/zip", "application/octet-stream")


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """Add the middleware from the innermost to the outermost."""
    app.add_middleware(
        GZipMiddleware, minimum_size=2048, compresslevel=3, exclude_content_types=UNCOMPRESSED_TYPES
    )
    app.add_middleware(BodyLimitMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    app.add_middleware(RequestLogMiddleware)


def tune_garbage_collector() -> None:
    """Keep collections from scanning the loaded modules, and from running many times a request."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(
    settings: Settings | None = None,
    *,
    file_store: FileStore | None = None,
    send_mail: MailTransport | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    engine = create_engine(settings)
    resources = Resources(
        settings=settings,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        file_store=file_store or create_file_store(settings),
        rate_limiter=FixedWindowRateLimiter(MemoryStorage()),
        send_mail=send_mail or create_smtp_transport(settings),
        get_current_time=clock,
    )
    socket_server = create_socket_server(resources, event_handlers=CHAT_EVENT_HANDLERS)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        tune_garbage_collector()
        background_task = asyncio.create_task(run_background_tasks(resources, socket_server))
        yield
        background_task.cancel()
        with suppress(asyncio.CancelledError):
            await background_task
        await socket_server.shutdown()
        await engine.dispose()

    app = FastAPI(
        title="Lotwerk",
        version="1.3.0",
        lifespan=lifespan,
        # No OpenTelemetry provider is configured, but FastAPI would look for one on each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.resources = resources
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))
    register_error_handlers(app)
    add_middleware(app, settings)
    return app
