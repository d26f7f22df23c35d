"""Finds points by distance while reading only the parts of the city near the origin."""

import heapq
import math
import operator
from collections.abc import Iterator, Sequence
from itertools import compress, repeat
from statistics import fmean
from typing import NamedTuple

from apps.common.geometry import Point

MAX_CELL_SIZE = 20


class Cell(NamedTuple):
    """Neighbouring points, their indexes in the whole sequence, and a sphere around them."""

    indexes: list[int]
    points: list[Point]
    center: tuple[float, ...]
    radius: float

    def measure_distances(self, origin: Point) -> Iterator[float]:
        return map(math.dist, self.points, repeat(origin))


class SpatialIndex:
    """Queries return indexes into `points`. Distances are chord lengths."""

    def __init__(self, points: Sequence[Point]) -> None:
        self._cells = _build_cells(points, list(range(len(points)))) if points else []

    def list_within(self, origin: Point, max_distance: float) -> list[int]:
        """Return the indexes in no particular order."""
        indexes = []
        for cell in self._cells:
            center_distance = math.dist(cell.center, origin)
            if center_distance + cell.radius <= max_distance:
                indexes += cell.indexes
            elif center_distance - cell.radius <= max_distance:
                distances = cell.measure_distances(origin)
                indexes += compress(cell.indexes, map(operator.le, distances, repeat(max_distance)))
        return indexes

    def iterate_nearest(self, origin: Point, max_distance: float) -> Iterator[int]:
        """Yield the nearest first, and equally distant points in ascending order."""
        cells = sorted((math.dist(cell.center, origin) - cell.radius, cell) for cell in self._cells)
        heap: list[tuple[float, int]] = []
        for min_distance, cell in cells:
            if min_distance > max_distance:
                break
            # No point of this cell or of a later one is nearer than `min_distance`.
            while heap and heap[0][0] < min_distance:
                yield heapq.heappop(heap)[1]
            for distance, index in zip(cell.measure_distances(origin), cell.indexes, strict=True):
                if distance <= max_distance:
                    heapq.heappush(heap, (distance, index))
        while heap:
            yield heapq.heappop(heap)[1]


def _build_cells(all_points: Sequence[Point], indexes: list[int]) -> list[Cell]:
    """Halve `indexes` along the axis of greatest extent until each part fits in a cell."""
    points = [all_points[index] for index in indexes]
    axes = list(zip(*points, strict=True))
    if len(indexes) <= MAX_CELL_SIZE:
        center = tuple(fmean(values) for values in axes)
        return [Cell(indexes, points, center, max(math.dist(center, point) for point in points))]
    widest_axis = max(axes, key=lambda values: max(values) - min(values))
    ordered_indexes = [index for _, index in sorted(zip(widest_axis, indexes, strict=True))]
    middle = len(indexes) // 2
    return [
        *_build_cells(all_points, ordered_indexes[:middle]),
        *_build_cells(all_points, ordered_indexes[middle:]),
    ]
