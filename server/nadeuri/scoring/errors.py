from http import HTTPStatus

from nadeuri.core.errors import ApiError, InvalidRequestError, NotFoundError, RateLimitedError


class PhraseNotFoundError(NotFoundError):
    code = "phrase_not_found"


class ScoringBusyError(RateLimitedError):
    code = "scoring_busy"


class UploadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class RejectedRecordingError(InvalidRequestError):
    """The recording gets no score, and the learner should try again."""

    def __init__(self, reason: str) -> None:
        super().__init__(f"The recording {reason}; try again", field="audio")


class UnreadableRecordingError(RejectedRecordingError):
    code = "unreadable_audio"


class RecordingTooShortError(RejectedRecordingError):
    code = "recording_too_short"


class RecordingTooLongError(RejectedRecordingError):
    code = "recording_too_long"


class NoSpeechError(RejectedRecordingError):
    code = "no_speech"


class TooNoisyError(RejectedRecordingError):
    code = "too_noisy"
