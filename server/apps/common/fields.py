"""Request fields shared by the serializers of all apps."""

import math
from typing import Any

from rest_framework import serializers

from apps.common.codes import ID_PATTERN

MAX_DATABASE_INTEGER = 2**31 - 1


class IdField(serializers.RegexField):
    def __init__(self, **options: Any) -> None:
        super().__init__(f"^{ID_PATTERN}$", **options)


class VersionField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_DATABASE_INTEGER, **options)


class CoordinateField(serializers.FloatField):
    max_degrees: int

    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=-self.max_degrees, max_value=self.max_degrees, **options)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        if math.isnan(degrees):
            self.fail("invalid")
        return degrees


class LatitudeField(CoordinateField):
    max_degrees = 90


class LongitudeField(CoordinateField):
    max_degrees = 180
