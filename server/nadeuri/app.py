import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from nadeuri.core.body_limit import BodyLimitMiddleware
from nadeuri.core.database import create_database_engine
from nadeuri.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from nadeuri.core.http_cache import ETagMiddleware, forbid_caching
from nadeuri.core.jobs import JobQueue
from nadeuri.core.logs import AccessLogMiddleware
from nadeuri.core.mail import Mailer
from nadeuri.features import UNCACHED_FEATURES, import_entry_modules
from nadeuri.settings import ServerSettings

GZIP_LEVEL = 4
PLANNER_CONNECTION_COUNT = 1


def create_app(settings: ServerSettings, mailer: Mailer, job_queue: JobQueue) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.job_queue = job_queue
    pool_size = settings.database_pool_size + PLANNER_CONNECTION_COUNT
    app.state.engine = create_database_engine(settings.database_url, pool_size)
    app.state.session_semaphore = asyncio.Semaphore(settings.database_pool_size)
    return app


def build_api() -> FastAPI:
    """Assemble routes and middleware, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Nadeuri API",
        version=version("nadeuri"),
        responses=ERROR_RESPONSES,
        lifespan=_close_resources,
        # Both documentation pages load their scripts from a third party's CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for feature, module in import_entry_modules("router").items():
        dependencies = [Depends(forbid_caching)] if feature in UNCACHED_FEATURES else []
        app.include_router(module.router, dependencies=dependencies)
    # The last middleware added is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ETagMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(AccessLogMiddleware)
    return app


@asynccontextmanager
async def _close_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.job_queue.close()
    app.state.engine.dispose()
