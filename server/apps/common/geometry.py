"""Positions as points on the unit sphere, where `math.dist` orders them by true distance."""

import math

EARTH_RADIUS_KM = 6371.0

Point = tuple[float, float, float]


def convert_to_point(lat: float, lng: float) -> Point:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return (
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    )


def convert_to_chord_length(distance_km: float) -> float:
    """Return the `math.dist` of two points that are `distance_km` apart on the surface."""
    return 2 * math.sin(distance_km / EARTH_RADIUS_KM / 2)
