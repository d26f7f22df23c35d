from django.db.models import F

from apps.common.errors import ApiError
from apps.common.models import VersionedModel


def advance_version(instance: VersionedModel, base_version: int) -> None:
    """Add 1 to the version of `instance`, or raise a 409 if it is no longer `base_version`.

    Call this first in the edit's transaction: the update also locks the row.
    """
    rows = type(instance)._default_manager.filter(pk=instance.pk)
    is_current = instance.version == base_version
    if not (is_current and rows.filter(version=base_version).update(version=F("version") + 1)):
        raise ApiError(
            409,
            "version_conflict",
            f"base_version {base_version} is not the current version.",
            current_version=rows.values_list("version", flat=True).first(),
        )
    instance.version = base_version + 1
