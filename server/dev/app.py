from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.accounts import create_auth_settings, create_job_queue, create_mailer
from dev.database import get_database_url
from nadeuri.app import create_app
from nadeuri.core.logs import configure_logging
from nadeuri.settings import ServerSettings


def create_dev_app() -> FastAPI:
    configure_logging()
    settings = ServerSettings(database_url=get_database_url(), auth=create_auth_settings())
    mailer = create_mailer()
    app = create_app(settings, mailer, create_job_queue(settings, mailer))
    # The browser preview is served from another port. Phones do not use CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
