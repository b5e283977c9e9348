"""Finds the segments that a negation or a "near" applies to."""

from collections.abc import Iterator, Sequence

from nadeuri.search.concepts import Marker
from nadeuri.search.segmentation import Segment

_NEAR_MARKERS = {Marker.NEAR_BEFORE, Marker.NEAR_AFTER}


def iterate_operands(
    segments: Sequence[Segment], marker_before: Marker, marker_after: Marker
) -> Iterator[list[int]]:
    """For each marker, yield the indexes on its operand's side, nearest first, less stop words."""
    for marker_index, segment in enumerate(segments):
        for marker, indexes in (
            (marker_after, range(marker_index - 1, -1, -1)),
            (marker_before, range(marker_index + 1, len(segments))),
        ):
            if marker in segment.meanings:
                yield [
                    index for index in indexes if segments[index].meanings != (Marker.STOP_WORD,)
                ]


def find_negated_indexes(segments: Sequence[Segment]) -> set[int]:
    negated_indexes: set[int] = set()
    for operand in iterate_operands(segments, Marker.NEGATION_BEFORE, Marker.NEGATION_AFTER):
        indexes = [index for index in operand if _NEAR_MARKERS.isdisjoint(segments[index].meanings)]
        negated_indexes.update(indexes[:1])
        # The negation extends over a list of one kind: "no museums or temples".
        for separator_index, item_index in zip(indexes[1::2], indexes[2::2], strict=False):
            is_same_kind = _list_kinds(segments[item_index]) == _list_kinds(segments[indexes[0]])
            if Marker.CONJUNCTION not in segments[separator_index].meanings or not is_same_kind:
                break
            negated_indexes.add(item_index)
    # "Is there no halal food?" asks for halal food.
    return {index for index in negated_indexes if not segments[index].is_diet}


def _list_kinds(segment: Segment) -> list[str]:
    return [concept.kind for concept in segment.concepts]
