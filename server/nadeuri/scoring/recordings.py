"""Decodes a learner's upload, and rejects one that cannot be scored fairly."""

from typing import BinaryIO

from nadeuri.audio.codec import (
    AudioFormats,
    AudioTooLongError,
    FloatArray,
    UnreadableAudioError,
    decode_audio,
)
from nadeuri.audio.levels import MIN_SPEECH_PEAK_DB
from nadeuri.scoring import errors
from nadeuri.scoring.features import SAMPLE_RATE_HZ, SpeechSpectra, extract_speech

MIN_RECORDING_SECONDS = 0.5
MAX_RECORDING_SECONDS = 10
MIN_PEAK_TO_NOISE_DB = 13
QUIET_ROOM_DB = -50
UPLOAD_FORMATS = AudioFormats(
    description="AAC in M4A, WebM or WAV",
    demuxers=("m4a", "webm", "wav"),
    decoders=(
        "aac",
        "opus",
        "vorbis",
        "pcm_u8",
        "pcm_s16le",
        "pcm_s24le",
        "pcm_s32le",
        "pcm_f32le",
    ),
)


def decode_recording(file: BinaryIO) -> FloatArray:
    try:
        samples = decode_audio(file, UPLOAD_FORMATS, SAMPLE_RATE_HZ, MAX_RECORDING_SECONDS)
    except UnreadableAudioError as error:
        raise errors.UnreadableRecordingError(str(error)) from error
    except AudioTooLongError as error:
        raise errors.RecordingTooLongError(str(error)) from error
    if len(samples) < MIN_RECORDING_SECONDS * SAMPLE_RATE_HZ:
        raise errors.RecordingTooShortError(f"is shorter than min_seconds={MIN_RECORDING_SECONDS}")
    return samples


def extract_clear_speech(samples: FloatArray) -> SpeechSpectra:
    speech = extract_speech(samples)
    if speech.peak_db < MIN_SPEECH_PEAK_DB:
        raise errors.NoSpeechError(f"has peak_db={speech.peak_db:.1f}, below {MIN_SPEECH_PEAK_DB}")
    peak_to_noise_db = speech.peak_db - speech.noise_db
    if peak_to_noise_db < MIN_PEAK_TO_NOISE_DB:
        # A quiet room without speech has the same flat level as a loud one.
        error_class = (
            errors.TooNoisyError if speech.noise_db > QUIET_ROOM_DB else errors.NoSpeechError
        )
        raise error_class(
            f"has peak_to_noise_db={peak_to_noise_db:.1f}, below {MIN_PEAK_TO_NOISE_DB}"
        )
    return speech
