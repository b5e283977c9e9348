from sqlalchemy import event

from nadeuri.core.database import create_database_engine
from nadeuri.warm_up import warm_caches


def test_first_request_after_warm_up_reads_only_the_content_version(client, app, place):
    warm_caches(app.state.engine)
    statements = []
    event.listen(
        app.state.engine, "before_cursor_execute", lambda *args: statements.append(args[2])
    )

    client.get("/geo/nearest", params={"lat": place.lat, "lng": place.lng}).raise_for_status()

    assert len(statements) == 1


def test_warm_up_without_a_database_only_logs_a_warning(tmp_path, caplog):
    warm_caches(create_database_engine(f"postgresql:///nadeuri?host={tmp_path}"))

    assert "built on first use" in caplog.text
