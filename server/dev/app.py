from threading import Thread

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.accounts import (
    ConsoleMailer,
    InProcessJobQueue,
    add_test_login_routes,
    create_auth_settings,
)
from dev.database import get_database_url
from nadeuri.app import create_app
from nadeuri.core.logs import configure_logging
from nadeuri.settings import ServerSettings
from nadeuri.warm_up import warm_caches

# Loopback and private addresses only, so that no web site can read the test logins.
LOCAL_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+)+)(:\d+)?"
)


def create_dev_app() -> FastAPI:
    configure_logging()
    settings = ServerSettings(database_url=get_database_url(), auth=create_auth_settings())
    mailer = ConsoleMailer()
    app = create_app(settings, mailer, InProcessJobQueue(mailer))
    add_test_login_routes(app, mailer)
    # The browser preview is served from another port. Phones do not use CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def start_dev_app() -> FastAPI:
    app = create_dev_app()
    # In a thread, because the reloader restarts the server after every edit.
    Thread(target=warm_caches, args=[app.state.engine], daemon=True).start()
    return app
