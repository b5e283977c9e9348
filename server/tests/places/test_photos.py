import pytest


@pytest.fixture(autouse=True)
def photo_files(content):
    directory = content.directory / "photos"
    directory.mkdir()
    (directory / "gate.jpg").write_bytes(b"jpeg bytes")
    (directory / "notes.txt").write_text("not a photo")


def test_editors_photo_is_served(client):
    response = client.get("/places/photos/gate.jpg")

    assert (response.headers["content-type"], response.content) == ("image/jpeg", b"jpeg bytes")


def test_absent_photo_is_not_found(client):
    assert client.get("/places/photos/absent.jpg").status_code == 404


def test_other_file_type_is_refused(client):
    assert client.get("/places/photos/notes.txt").status_code == 422
