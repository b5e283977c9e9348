from datetime import datetime

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel
from typer.testing import CliRunner

from dev.accounts import ConsoleMailer, InProcessJobQueue, create_auth_settings
from dev.database import create_temporary_database
from nadeuri import cli
from nadeuri.app import create_app
from nadeuri.content.cache import renew_content_version
from nadeuri.content.models import ContentVersion
from nadeuri.content.service import import_all_content
from nadeuri.content.source import ContentSource
from nadeuri.core.clock import KOREA_TIME_ZONE
from nadeuri.core.database import create_database_engine
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.features import import_entry_modules
from nadeuri.settings import ServerSettings
from tests.factories import ContentBuilder, build_place

pytest_plugins = ["tests.account_fixtures"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.hookimpl(trylast=True)
def pytest_collection_modifyitems(items):
    """Run the tests on the shipped content together: each change of database rebuilds indexes."""
    items.sort(key=lambda item: "shipped_engine" not in item.fixturenames)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def pooled_engine(database_url):
    import_entry_modules("models")
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(pooled_engine):
    """An engine on an emptied database. Tests commit, so locks and NOTIFY behave as deployed."""
    with Session(pooled_engine) as session, session.begin():
        for table in reversed(SQLModel.metadata.sorted_tables):
            if table.name != ContentVersion.__tablename__:
                session.exec(table.delete())
        renew_content_version(session)
    return pooled_engine


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def content(tmp_path, engine):
    return ContentBuilder(tmp_path / "content", engine)


@pytest.fixture
def place(content):
    """One imported place."""
    content.add_place("sample-museum")
    content.import_all()
    return build_place("sample-museum")


@pytest.fixture
def settings(database_url, content, auth_settings):
    return ServerSettings(
        database_url=database_url, content_directory=content.directory, auth=auth_settings
    )


@pytest.fixture
def app(settings, mailer, job_queue):
    return create_app(settings, mailer, job_queue)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture(scope="session")
def shipped_engine():
    """An engine on a second database that holds content/. Tests leave it unchanged."""
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        with Session(engine) as session, session.begin():
            import_all_content(session, ContentSource(DEFAULT_CONTENT_DIRECTORY))
        yield engine
        engine.dispose()


@pytest.fixture
def shipped_session(shipped_engine):
    with Session(shipped_engine) as session:
        yield session


@pytest.fixture(scope="session")
def shipped_client(shipped_engine):
    database_url = shipped_engine.url.render_as_string(hide_password=False)
    settings = ServerSettings(database_url=database_url, auth=create_auth_settings())
    mailer = ConsoleMailer()
    with TestClient(create_app(settings, mailer, InProcessJobQueue(mailer))) as client:
        yield client


@pytest.fixture
def run_command(database_url, content):
    """Run `nadeuri` on the test's database and content directory."""
    environment = {"DATABASE_URL": database_url, "CONTENT_DIRECTORY": str(content.directory)}

    def invoke_cli(*arguments):
        return CliRunner().invoke(
            cli.app, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return invoke_cli


@pytest.fixture
def set_korea_time(time_machine):
    def move_clock(local_time):
        moment = datetime.fromisoformat(local_time).replace(tzinfo=KOREA_TIME_ZONE)
        # Given a zoned datetime, time-machine would also change the process's time zone.
        time_machine.move_to(moment.timestamp(), tick=False)

    return move_clock
