import json

import pytest
from typer.testing import CliRunner

from nadeuri import cli
from nadeuri.app import build_api


def run_with_database_url(database_url, *arguments):
    return CliRunner().invoke(
        cli.app, list(map(str, arguments)), env={"DATABASE_URL": database_url}
    )


def test_openapi_is_printed_without_a_database():
    result = run_with_database_url(None, "openapi", "--output", "-")

    assert "/places" in json.loads(result.stdout)["paths"]


@pytest.mark.parametrize(("suffix", "expected_exit_code"), [("", 0), (" ", 1)])
def test_openapi_check_fails_only_on_a_stale_file(tmp_path, suffix, expected_exit_code):
    path = tmp_path / "openapi.json"
    run_with_database_url(None, "openapi", "--output", path)
    path.write_bytes(path.read_bytes() + suffix.encode())

    result = run_with_database_url(None, "openapi", "--output", path, "--check")

    assert result.exit_code == expected_exit_code


def test_every_operation_documents_the_error_format():
    schema_references = {
        operation["responses"][status]["content"]["application/json"]["schema"]["$ref"]
        for operations in build_api().openapi()["paths"].values()
        for operation in operations.values()
        for status in ("422", "4XX", "503")
    }

    assert schema_references == {"#/components/schemas/ErrorResponse"}


@pytest.mark.parametrize("database_url", [None, "mysql://user:hunter2@/nadeuri", "nadeuri"])
def test_invalid_setting_is_named_without_its_value(database_url):
    result = run_with_database_url(database_url, "migrate")

    assert result.stderr.startswith("Invalid setting DATABASE_URL")
    assert "hunter2" not in result.stderr


def test_unreachable_database_is_one_line_without_the_password(tmp_path):
    result = run_with_database_url(f"postgresql://user:hunter2@/nadeuri?host={tmp_path}", "migrate")

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL at postgresql://user:***@/nadeuri")
