from concurrent.futures import ThreadPoolExecutor
from threading import Event

import numpy as np
import pytest

from dev.recordings import build_recording, decode_clip, encode_recording
from nadeuri.core.limiter import SerialLimiter
from nadeuri.learning.files import load_curriculum
from nadeuri.scoring import service
from nadeuri.scoring.errors import ScoringBusyError
from nadeuri.scoring.references import load_features
from nadeuri.warm_up import warm_caches
from tests.learning.factories import (
    PRICE_ID,
    SHIPPED_SOURCE,
    THANKS_ID,
    add_phrases_with_clips,
    get_shipped_clip,
)

THREAD_TIMEOUT_SECONDS = 60
NO_SPEECH = np.zeros(0, np.float32)


def record_phrase(phrase_id=PRICE_ID, seconds=3, extension="m4a"):
    speech = decode_clip(get_shipped_clip(phrase_id).data)
    return encode_recording(build_recording(speech, seconds), extension)


def post_recording(client, data, phrase_id=PRICE_ID):
    return client.post("/score", data={"phraseId": phrase_id}, files={"audio": ("a.m4a", data)})


def get_rejection(client, data):
    response = post_recording(client, data)
    return response.status_code, response.json().get("code")


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
def test_acceptance_check_10_short_recording_gets_retry_message_and_no_score(
    shipped_client, extension
):
    response = post_recording(shipped_client, record_phrase(seconds=0.3, extension=extension))

    assert (response.status_code, response.json()["code"]) == (422, "recording_too_short")
    assert "try again" in response.json()["message"]
    assert "score" not in response.json()


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
def test_right_phrase_scores_high(shipped_client, extension):
    result = post_recording(shipped_client, record_phrase(extension=extension)).json()

    assert result["score"] >= 90
    assert result["referenceKind"] == get_shipped_clip(PRICE_ID).clip.origin


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [
        (0.49, (422, "recording_too_short")),
        (0.5, (200, None)),
        (10, (200, None)),
        (10.1, (422, "recording_too_long")),
    ],
)
def test_duration_limits_are_inclusive(shipped_client, seconds, expected):
    assert (
        get_rejection(shipped_client, record_phrase(seconds=seconds, extension="wav")) == expected
    )


@pytest.mark.parametrize(
    ("noise_amplitude", "expected_code"),
    [(0, "no_speech"), (0.002, "no_speech"), (0.2, "too_noisy")],
)
def test_recording_without_speech_gets_no_score(shipped_client, noise_amplitude, expected_code):
    data = encode_recording(build_recording(NO_SPEECH, 2, noise_amplitude), "m4a")

    assert get_rejection(shipped_client, data) == (422, expected_code)


@pytest.mark.parametrize("extension", ["mp3", "ogg", "flac", "aiff", "aac"])
def test_other_container_is_refused(shipped_client, extension):
    data = record_phrase(extension=extension)

    assert get_rejection(shipped_client, data) == (422, "unreadable_audio")


def test_upload_over_2_mb_is_refused(shipped_client):
    assert get_rejection(shipped_client, bytes(2_000_001)) == (413, "payload_too_large")


def test_scoring_after_warm_up_decodes_no_reference_clip(client, app, content):
    add_phrases_with_clips(content)
    content.import_all()
    load_features.cache_clear()
    warm_caches(app.state.engine)
    miss_count = load_features.cache_info().misses

    post_recording(client, record_phrase()).raise_for_status()

    assert load_features.cache_info().misses == miss_count


def test_single_letter_is_not_scored(shipped_client):
    sample_id = load_curriculum(SHIPPED_SOURCE).letters[0].sample.id

    response = post_recording(shipped_client, record_phrase(sample_id), sample_id)

    assert (response.status_code, response.json()["code"]) == (404, "phrase_not_found")


def test_first_imported_recording_becomes_the_reference(client, content, run_command, tmp_path):
    add_phrases_with_clips(content)
    (tmp_path / "takes").mkdir()
    (tmp_path / "takes" / f"{PRICE_ID}.m4a").write_bytes(record_phrase())
    run_command("audio", "import", tmp_path / "takes", "--speaker", "Kim", "--license", "CC0")
    content.import_all()

    right = post_recording(client, record_phrase()).json()
    wrong = post_recording(client, record_phrase(THANKS_ID)).json()

    assert right["referenceKind"] == "human"
    assert wrong["score"] < 40 < 90 <= right["score"]


@pytest.fixture
def busy_client(monkeypatch, shipped_client):
    """A client whose server is in the middle of scoring, and has no room for another recording."""
    state = shipped_client.app.state
    original_limiter = state.scoring_limiter
    state.scoring_limiter = SerialLimiter(max_pending_count=1, error_class=ScoringBusyError)
    started, released = Event(), Event()
    score_recording = service.score_recording

    def score_after_release(*arguments):
        started.set()
        assert released.wait(THREAD_TIMEOUT_SECONDS)
        return score_recording(*arguments)

    monkeypatch.setattr(service, "score_recording", score_after_release)
    with ThreadPoolExecutor() as executor:
        pending_response = executor.submit(post_recording, shipped_client, record_phrase())
        assert started.wait(THREAD_TIMEOUT_SECONDS)
        yield shipped_client
        state.scoring_limiter = original_limiter
        released.set()
        assert pending_response.result().status_code == 200


def test_scoring_does_not_block_other_requests(busy_client):
    assert busy_client.get("/lessons").status_code == 200


def test_full_queue_is_refused(busy_client):
    assert get_rejection(busy_client, record_phrase()) == (429, "scoring_busy")
