"""Suggests a new section's kind, course and alcohol flag, for the owner to confirm."""

from dataclasses import dataclass

from apps.businesses.models import BusinessCategory
from apps.common.text import split_folded_words
from apps.menus.choices import Course, MenuKind

KIND_BY_CATEGORY: dict[str, MenuKind] = {
    BusinessCategory.SHOP: MenuKind.CATALOG,
    BusinessCategory.BEAUTY: MenuKind.SERVICE,
    BusinessCategory.SPORT: MenuKind.SERVICE,
    BusinessCategory.SERVICES: MenuKind.SERVICE,
}
# Folded word prefixes, so that Turkish suffixes match: "tatli" matches "Tatlılarımız".
ALCOHOL_PREFIXES = (
    *("alkollu", "bira", "sarap", "raki", "viski", "votka", "likor", "kokteyl"),
    *("tekila", "sampanya", "alcoholic", "beer", "wine", "whisk", "vodka", "cocktail", "spirit"),
)
ALCOHOL_FREE_WORDS = {"alkolsuz", "non", "free", "virgin"}
# The first course that matches wins.
PREFIXES_BY_COURSE = {
    Course.DESSERT: (
        *("tatli", "pasta", "dondurma", "kek", "baklava", "kurabiye", "waffle"),
        *("dessert", "cake", "sweet"),
    ),
    Course.DRINK: (
        *("icecek", "kahve", "cay", "mesrubat", "limonata", "sular", "icki"),
        *("drink", "beverage", "coffee", "tea", "juice", "smoothie", *ALCOHOL_PREFIXES),
    ),
    Course.SNACK: (
        *("atistirma", "aperatif", "baslangic", "meze", "ara", "corba", "salata", "firin"),
        *("borek", "pogaca", "simit", "snack", "starter", "appeti", "side", "soup", "salad"),
        "bakery",
    ),
    Course.MAIN: (
        *("ana", "yemek", "kahvalti", "izgara", "kebap", "kofte", "pide", "lahmacun", "pizza"),
        *("burger", "hamburger", "makarna", "durum", "doner", "tost", "sandvic", "balik", "tavuk"),
        *("main", "breakfast", "grill", "sandwich", "lunch", "dinner"),
    ),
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
    words = split_folded_words(section_name)
    course = next(
        (course for course, prefixes in PREFIXES_BY_COURSE.items() if _has_prefix(words, prefixes)),
        Course.OTHER,
    )
    is_alcoholic = _has_prefix(words, ALCOHOL_PREFIXES) and ALCOHOL_FREE_WORDS.isdisjoint(words)
    return SectionSettings(kind, course, is_alcoholic)


def _has_prefix(words: list[str], prefixes: tuple[str, ...]) -> bool:
    return any(word.startswith(prefixes) for word in words)
