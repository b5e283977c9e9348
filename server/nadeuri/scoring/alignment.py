"""Dynamic time warping of several attempts against several references at once."""

from collections.abc import Sequence

import numpy as np

from nadeuri.audio.codec import FloatArray


def compute_distances(
    attempts: Sequence[FloatArray], references: Sequence[FloatArray], frame_count: int
) -> FloatArray:
    """Return the mean cosine distance along the best path, indexed [reference, attempt].

    All sequences are first stretched to `frame_count` frames, which removes the overall speed.
    The path's slope, the local speed, then stays between 1/2 and 2.
    """
    reference_frames = _stack_stretched(references, frame_count, axis=0)
    # In a row of totals, index j + 2 belongs to reference frame j.
    shape = (frame_count + 2, len(references), len(attempts))
    older_totals = np.full(shape, np.inf, np.float32)
    totals = older_totals.copy()
    totals[1] = 0
    previous_costs = np.zeros_like(totals[2:])
    for attempt_frames in _stack_stretched(attempts, frame_count, axis=2):
        costs = 1 - np.ascontiguousarray((reference_frames @ attempt_frames).swapaxes(0, 1))
        best_totals = np.minimum(totals[1:-1] + costs, older_totals[1:-1] + 2 * previous_costs)
        best_totals[1:] = np.minimum(best_totals[1:], totals[1:-2] + 2 * costs[:-1])
        older_totals, totals, previous_costs = totals, np.full_like(totals, np.inf), costs
        totals[2:] = best_totals + costs
    return np.asarray(totals[-1] / (2 * frame_count))


def _stack_stretched(sequences: Sequence[FloatArray], frame_count: int, axis: int) -> FloatArray:
    return np.stack(
        [
            sequence[np.linspace(0, len(sequence) - 1, frame_count).round().astype(int)]
            for sequence in sequences
        ],
        axis=axis,
    )
