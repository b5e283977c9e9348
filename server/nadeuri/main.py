"""Production entry: `uvicorn nadeuri.main:app`."""

from nadeuri.app import create_app
from nadeuri.core.arq_queue import ArqJobQueue, QueueSettings
from nadeuri.core.commands import load_settings
from nadeuri.core.logs import configure_logging
from nadeuri.core.smtp_mailer import SmtpMailer, SmtpSettings
from nadeuri.settings import ServerSettings
from nadeuri.warm_up import warm_caches

configure_logging()
app = create_app(
    load_settings(ServerSettings),
    SmtpMailer(load_settings(SmtpSettings)),
    ArqJobQueue(load_settings(QueueSettings)),
)
warm_caches(app.state.engine)
