"""Infers values that a file omits from the names in it. The owner sees each before applying."""

import re

from apps.common.text import fold_text, lowercase_turkish, split_folded_words
from apps.menus.choices import Course
from apps.menus.models import MAX_SERVING_COUNT

# Folded word prefixes, so that Turkish suffixes match: "tatli" matches "Tatlılarımız".
ALCOHOL_PREFIXES = (
    *("alkollu", "icki", "bira", "sarap", "sarab", "raki", "viski", "votka", "likor"),
    *("tekila", "sampanya", "alcoholic", "beer", "wine", "whisk", "vodka", "spirit"),
    *("tequila", "prosecco", "pilsen", "lager", "tuborg", "bomonti"),
)
# Whole and unfolded, so that neither "ginger" nor "Çin" matches.
ALCOHOL_WORDS = {"cin", "gin", "rom", "efes"}
# These mark a section only: an item such as "Meyve kokteyli" is often a juice.
COCKTAIL_PREFIXES = ("kokteyl", "cocktail")
ALCOHOL_FREE_WORDS = {"alkolsuz", "non", "free", "virgin"}
# "Pasta" alone is absent: it means cake in Turkish.
PREFIXES_BY_COURSE = {
    Course.DESSERT: (
        *("tatli", "pastalar", "pastane", "dondurma", "kek", "baklava", "kurabiye", "waffle"),
        *("dessert", "cake", "cheesecake", "sweet"),
    ),
    Course.DRINK: (
        *("icecek", "kahve", "cay", "mesrubat", "limonata", "sular", "milkshake", "frozen"),
        *("drink", "beverage", "coffee", "tea", "juice", "smoothie"),
        *ALCOHOL_PREFIXES,
        *COCKTAIL_PREFIXES,
    ),
    Course.SNACK: (
        *("atistirma", "aperatif", "baslangic", "meze", "ara", "corba", "salata", "firin"),
        *("borek", "pogaca", "simit", "zeytinyagli", "snack", "starter", "appeti", "side"),
        *("soup", "salad", "bakery"),
    ),
    Course.MAIN: (
        *("ana", "yemek", "kahvalti", "izgara", "kebap", "kofte", "pide", "lahmacun", "pizza"),
        *("burger", "hamburger", "makarna", "durum", "doner", "tost", "sandvic", "balik", "tavuk"),
        *("manti", "gozleme", "ciborek", "etler", "deniz", "omlet", "kumpir", "pilav", "guvec"),
        *("main", "breakfast", "grill", "sandwich", "lunch", "dinner", "wrap", "steak", "seafood"),
    ),
}
CONJUNCTION_PATTERN = re.compile(r"[&,/+]|\b(?:ve|and)\b")
SERVING_COUNT_PATTERN = re.compile(r"\b([1-9][0-9]?) ?kisilik\b|\b(?:serves|for) ([1-9][0-9]?)\b")


def infer_course(section_name: str) -> Course:
    """Use the last known word of the first phrase: "Kahvaltı içecekleri" are drinks."""
    for phrase in CONJUNCTION_PATTERN.split(fold_text(section_name)):
        for word in reversed(split_folded_words(phrase)):
            for course, prefixes in PREFIXES_BY_COURSE.items():
                if word.startswith(prefixes):
                    return course
    return Course.DRINK if is_alcoholic_name(section_name) else Course.OTHER


def is_alcoholic_section(section_name: str) -> bool:
    """Return False for food that is named after a drink, such as "Rakı mezeleri"."""
    prefixes = ALCOHOL_PREFIXES + COCKTAIL_PREFIXES
    return infer_course(section_name) == Course.DRINK and is_alcoholic_name(section_name, prefixes)


def is_alcoholic_name(name: str, prefixes: tuple[str, ...] = ALCOHOL_PREFIXES) -> bool:
    words = split_folded_words(name)
    has_alcohol_word = any(word.startswith(prefixes) for word in words) or any(
        word in ALCOHOL_WORDS for word in lowercase_turkish(name).split()
    )
    return has_alcohol_word and ALCOHOL_FREE_WORDS.isdisjoint(words)


def infer_serving_count(name: str) -> int:
    """Return 4 for "Karışık ızgara (4 kişilik)", and 1 if `name` states no count."""
    match = SERVING_COUNT_PATTERN.search(fold_text(name))
    return min(int(match[1] or match[2]), MAX_SERVING_COUNT) if match else 1
