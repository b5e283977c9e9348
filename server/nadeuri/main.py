"""Production entry: `uvicorn nadeuri.main:app`."""

from nadeuri.app import create_app
from nadeuri.content.cache import preload_indexes
from nadeuri.core.arq_queue import ArqJobQueue, QueueSettings
from nadeuri.core.commands import load_settings
from nadeuri.core.logs import configure_logging
from nadeuri.core.smtp_mailer import SmtpMailer, SmtpSettings
from nadeuri.settings import ServerSettings

configure_logging()
app = create_app(
    load_settings(ServerSettings),
    SmtpMailer(load_settings(SmtpSettings)),
    ArqJobQueue(load_settings(QueueSettings)),
)
preload_indexes(app.state.engine)
