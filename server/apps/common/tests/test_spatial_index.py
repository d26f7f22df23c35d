import math
import random

import pytest

from apps.common.geometry import convert_to_chord_length, convert_to_point
from apps.common.spatial_index import MAX_CELL_SIZE, SpatialIndex

ORIGIN = convert_to_point(39.78, 30.53)
RADII_KM = (0, 0.5, 3, 100)


@pytest.fixture(scope="module")
def points():
    generator = random.Random(1)
    return [
        convert_to_point(generator.gauss(39.77, 0.03), generator.gauss(30.52, 0.03))
        for _ in range(MAX_CELL_SIZE * 25)
    ]


def scan_within(points, max_distance):
    return [index for index, point in enumerate(points) if math.dist(point, ORIGIN) <= max_distance]


@pytest.mark.parametrize("radius_km", RADII_KM)
def test_points_within_a_radius_equal_a_full_scan(points, radius_km):
    max_distance = convert_to_chord_length(radius_km)

    indexes = SpatialIndex(points).list_within(ORIGIN, max_distance)

    assert sorted(indexes) == scan_within(points, max_distance)


@pytest.mark.parametrize("radius_km", RADII_KM)
def test_nearest_order_equals_a_full_sort(points, radius_km):
    max_distance = convert_to_chord_length(radius_km)

    indexes = list(SpatialIndex(points).iterate_nearest(ORIGIN, max_distance))

    assert indexes == sorted(
        scan_within(points, max_distance), key=lambda index: math.dist(points[index], ORIGIN)
    )


def test_points_at_one_position_keep_their_order_across_cells():
    point_count = MAX_CELL_SIZE * 3
    index = SpatialIndex([convert_to_point(39.77, 30.52)] * point_count)

    assert list(index.iterate_nearest(ORIGIN, 1)) == list(range(point_count))


def test_empty_index_finds_nothing():
    assert SpatialIndex([]).list_within(ORIGIN, 1) == []
