"""Converts between audio files and mono samples from -1 to 1."""

from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import av
import numpy as np
from av.container import InputContainer, OutputContainer
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

# The resampler's memory grows with the rate ratio and the channel count that a header declares.
MIN_INPUT_RATE_HZ = 8_000
MAX_INPUT_RATE_HZ = 192_000
MAX_CHANNEL_COUNT = 8


class UnreadableAudioError(ValueError):
    pass


class AudioTooLongError(ValueError):
    pass


@dataclass(frozen=True)
class AudioFormats:
    """FFmpeg's names of the demuxers and decoders that may run. No `decoders` allows all."""

    description: str
    demuxers: tuple[str, ...]
    decoders: tuple[str, ...] = ()

    def build_options(self) -> dict[str, str]:
        # No protocol is allowed, so a file cannot make FFmpeg open another file or a URL.
        options = {"format_whitelist": ",".join(self.demuxers), "protocol_whitelist": "none"}
        return options | ({"codec_whitelist": ",".join(self.decoders)} if self.decoders else {})


def decode_audio(
    file: BinaryIO, formats: AudioFormats, sample_rate: int, max_seconds: float
) -> FloatArray:
    """Decode `file`, stopping as soon as it exceeds `max_seconds`: headers can understate it."""
    chunks = [np.zeros(0, np.float32)]
    sample_count = 0
    try:
        with av.open(file, "r", container_options=formats.build_options()) as container:
            _check_audio_stream(container, formats)
            for chunk in _iterate_chunks(container, sample_rate):
                chunks.append(chunk)
                sample_count += len(chunk)
                if sample_count > max_seconds * sample_rate:
                    break
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError(f"is not readable as {formats.description}") from error
    if sample_count > max_seconds * sample_rate:
        raise AudioTooLongError(f"is longer than max_seconds={max_seconds}")
    samples = np.concatenate(chunks)
    if not np.isfinite(samples).all():
        raise UnreadableAudioError("holds samples that are not finite")
    return samples.clip(-1, 1)


def encode_mp3(samples: FloatArray, sample_rate: int, bit_rate: int) -> bytes:
    output = BytesIO()
    with av.open(output, "w", format="mp3", container_options={"id3v2_version": "0"}) as container:
        stream = container.add_stream("mp3", rate=sample_rate, layout="mono")
        stream.codec_context.bit_rate = bit_rate
        write_samples(container, samples, sample_rate)
    return output.getvalue()


def write_samples(container: OutputContainer, samples: FloatArray, sample_rate: int) -> None:
    """Encode `samples` into the audio stream of `container`, and flush its encoder."""
    stream = container.streams.audio[0]
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate = sample_rate
    frame.pts = 0
    container.mux([*stream.encode(frame), *stream.encode(None)])


def _check_audio_stream(container: InputContainer, formats: AudioFormats) -> None:
    if not container.streams.audio:
        raise ValueError("The container has no audio stream")
    decoder = container.streams.audio[0].codec_context
    if decoder is None or (formats.decoders and decoder.name not in formats.decoders):
        raise ValueError(f"The codec is none of decoders={formats.decoders}")


def _iterate_chunks(container: InputContainer, sample_rate: int) -> Iterator[FloatArray]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=sample_rate)
    for frame in container.decode(audio=0):
        is_rate_valid = MIN_INPUT_RATE_HZ <= frame.sample_rate <= MAX_INPUT_RATE_HZ
        if not is_rate_valid or frame.layout.nb_channels > MAX_CHANNEL_COUNT:
            raise ValueError(f"Unsupported sample_rate={frame.sample_rate}, layout={frame.layout}")
        yield from map(_get_samples, resampler.resample(frame))
    yield from map(_get_samples, resampler.resample(None))


def _get_samples(frame: av.AudioFrame) -> FloatArray:
    return np.asarray(frame.to_ndarray()[0], np.float32)
