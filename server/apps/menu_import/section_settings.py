"""Suggests a new section's kind, course and alcohol flag, for the owner to confirm."""

from dataclasses import dataclass

from apps.businesses.models import BusinessCategory
from apps.menu_import.name_inference import infer_course, is_alcoholic_section
from apps.menus.choices import Course, MenuKind

KIND_BY_CATEGORY: dict[str, MenuKind] = {
    BusinessCategory.SHOP: MenuKind.CATALOG,
    BusinessCategory.BEAUTY: MenuKind.SERVICE,
    BusinessCategory.SPORT: MenuKind.SERVICE,
    BusinessCategory.SERVICES: MenuKind.SERVICE,
}


@dataclass(frozen=True)
class SectionSettings:
    kind: MenuKind
    course: Course
    is_alcoholic: bool


def suggest_section_settings(section_name: str, business_category: str) -> SectionSettings:
    kind = KIND_BY_CATEGORY.get(business_category, MenuKind.PRODUCT)
    if kind != MenuKind.PRODUCT:
        return SectionSettings(kind, Course.OTHER, is_alcoholic=False)
    return SectionSettings(kind, infer_course(section_name), is_alcoholic_section(section_name))
