from collections.abc import Sequence

from django.db import transaction

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.menus.choices import Course, MenuKind
from apps.menus.models import MenuSection
from apps.menus.selectors.editor_menu import get_section
from apps.menus.services.changes import mark_menu_changed
from apps.menus.services.positions import apply_order, get_next_position


@transaction.atomic
def create_section(
    *,
    business: Business,
    name: str,
    kind: str = MenuKind.PRODUCT,
    course: str = Course.OTHER,
    section_id: str | None = None,
) -> MenuSection:
    lock_business(business.id)
    section = MenuSection(
        id=claim_id(MenuSection, section_id), business=business, name=name, kind=kind, course=course
    )
    _check_unique_name(section)
    section.position = get_next_position(business.menu_sections.all())
    section.save(force_insert=True)
    mark_menu_changed(business_id=business.id, item_ids=())
    return section


@transaction.atomic
def update_section(
    *, business: Business, section_id: str, base_version: int, name: str, kind: str, course: str
) -> MenuSection:
    lock_business(business.id)
    section = get_section(business, section_id)
    advance_version(section, base_version)
    section.name, section.kind, section.course = name, kind, course
    _check_unique_name(section)
    section.save()
    mark_menu_changed(business_id=business.id, item_ids=_get_item_ids(section))
    return section


@transaction.atomic
def delete_section(*, business: Business, section_id: str) -> None:
    """Delete the section with its items. Combos that use them become unavailable."""
    lock_business(business.id)
    section = get_section(business, section_id)
    item_ids = _get_item_ids(section)
    section.delete()
    mark_menu_changed(business_id=business.id, item_ids=item_ids)


@transaction.atomic
def reorder_sections(*, business: Business, ids: Sequence[str]) -> None:
    lock_business(business.id)
    apply_order(business.menu_sections.all(), ids)
    mark_menu_changed(business_id=business.id, item_ids=())


def _get_item_ids(section: MenuSection) -> list[str]:
    return list(section.items.values_list("id", flat=True))


def _check_unique_name(section: MenuSection) -> None:
    siblings = MenuSection.objects.filter(business_id=section.business_id).exclude(id=section.id)
    if siblings.filter(name=section.name).exists():
        raise ApiError(
            409,
            "section_name_taken",
            f"A section with name={section.name!r} already exists.",
            name=section.name,
        )
