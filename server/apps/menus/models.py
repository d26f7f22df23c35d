from django.db import models

from apps.common.models import BaseModel, VersionedModel
from apps.menus.choices import Course, MenuKind

SECTION_NAME_MAX_LENGTH = 80
ITEM_NAME_MAX_LENGTH = 120
DESCRIPTION_MAX_LENGTH = 500
SIZE_LABEL_MAX_LENGTH = 40
TABLE_LABEL_MAX_LENGTH = 40
TABLE_CODE_LENGTH = 8
MAX_PRICE_KURUS = 1_000_000_000
MAX_SERVING_COUNT = 50


class Menu(models.Model):
    """Change tracking for one business's menu. Only `services.changes` writes it."""

    business = models.OneToOneField(
        "businesses.Business", primary_key=True, on_delete=models.CASCADE, related_name="menu"
    )
    # Random rather than sequential, so a rolled-back or restored database never reuses a cache key.
    revision = models.CharField(max_length=32)
    prices_updated_at = models.DateTimeField(null=True)


class MenuSection(VersionedModel):
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="menu_sections"
    )
    name = models.CharField(max_length=SECTION_NAME_MAX_LENGTH)
    kind = models.CharField(max_length=16, choices=MenuKind, default=MenuKind.PRODUCT)
    course = models.CharField(max_length=16, choices=Course, default=Course.OTHER)
    position = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("business", "name"), name="unique_section_name"),
        )


class MenuItem(VersionedModel):
    """A product, service or catalog entry, by its section's `kind`. `version` covers its sizes."""

    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="menu_items"
    )
    section = models.ForeignKey(MenuSection, on_delete=models.CASCADE, related_name="items")
    name = models.CharField(max_length=ITEM_NAME_MAX_LENGTH)
    description = models.CharField(max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    ingredients = models.CharField(max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    photo = models.ForeignKey(
        "uploads.Upload", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    calories = models.PositiveIntegerField(null=True)
    duration_minutes = models.PositiveIntegerField(null=True)
    tags = models.JSONField(default=list)
    contains_alcohol = models.BooleanField(default=False)
    contains_pork = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    position = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("section", "name"), name="unique_item_name"),
        )


class MenuSize(BaseModel):
    item = models.ForeignKey(MenuItem, on_delete=models.CASCADE, related_name="sizes")
    label = models.CharField(max_length=SIZE_LABEL_MAX_LENGTH, blank=True)
    price_kurus = models.PositiveIntegerField()
    # NULL until the owner declares them; an empty list declares that there are none.
    allergens = models.JSONField(null=True)
    serving_count = models.PositiveSmallIntegerField(default=1)
    sold_out = models.BooleanField(default=False)
    position = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (models.UniqueConstraint(fields=("item", "label"), name="unique_size_label"),)


class Combo(VersionedModel):
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="combos"
    )
    name = models.CharField(max_length=ITEM_NAME_MAX_LENGTH)
    price_kurus = models.PositiveIntegerField()
    serving_count = models.PositiveSmallIntegerField(default=1)


class ComboLine(models.Model):
    """A line outlives its size, so that the combo becomes unavailable instead of shorter."""

    combo = models.ForeignKey(Combo, on_delete=models.CASCADE, related_name="lines")
    size = models.ForeignKey(
        MenuSize, null=True, on_delete=models.SET_NULL, related_name="combo_lines"
    )
    quantity = models.PositiveSmallIntegerField(default=1)
    # The names when the line was saved. They are displayed only after `size` is deleted.
    item_name = models.CharField(max_length=ITEM_NAME_MAX_LENGTH)
    size_label = models.CharField(max_length=SIZE_LABEL_MAX_LENGTH, blank=True)

    class Meta:
        constraints = (models.UniqueConstraint(fields=("combo", "size"), name="unique_combo_size"),)


class TableCode(VersionedModel):
    """A printed code. Rows are archived and never deleted, so a code is never reassigned."""

    business = models.ForeignKey(
        "businesses.Business", on_delete=models.PROTECT, related_name="table_codes"
    )
    code = models.CharField(max_length=TABLE_CODE_LENGTH, unique=True)
    table_label = models.CharField(max_length=TABLE_LABEL_MAX_LENGTH)
    archived_at = models.DateTimeField(null=True)


class Repricing(BaseModel):
    """An applied bulk price change. `changes` is a list of `SavedChange`, kept for undo."""

    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="repricings"
    )
    percent = models.FloatField()
    changes = models.JSONField()
    undone_at = models.DateTimeField(null=True)
