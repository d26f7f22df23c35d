"""Converts a menu into the options that may be suggested."""

from collections.abc import Iterator, Mapping

from apps.common.interests import Interest
from apps.common.text import fold_text, split_folded_words
from apps.meal_helper.meals import Diet, MealOption
from apps.menus.choices import Course, DietTag, MenuKind
from apps.menus.schemas import ComboDetail, MenuContent, MenuItemDetail, MenuSectionDetail

# Folded substrings of a section or item name that indicate an interest.
INTEREST_KEYWORDS = {
    Interest.COFFEE: ("kahve", "coffee", "espresso", "latte", "americano", "cappuccino", "mocha"),
    Interest.BREAKFAST: ("kahvalti", "breakfast", "menemen", "omlet", "simit"),
    Interest.WORLD_FOOD: ("pizza", "burger", "sushi", "taco", "ramen", "noodle", "falafel"),
}
# Folded words that mark an add-on when a name starts with one, or consists of one.
ADD_ON_FIRST_WORDS = {"ekstra", "extra", "ilave"}
ADD_ON_NAMES = {"ekmek", "lavas", "sos", "ketcap", "mayonez", "tursu", "kuver", "bread", "sauce"}
HOT_DRINK_KEYWORDS = ("sicak", "cay", "salep", "hot ", " tea", *INTEREST_KEYWORDS[Interest.COFFEE])


def build_meal_options(content: MenuContent) -> list[MealOption]:
    """Return the available, alcohol-free product sizes and combos that belong to a course."""
    sizes_by_id = {option.id: option for option in _build_size_options(content)}
    combos = [
        _build_combo_option(combo, sizes_by_id)
        for combo in content["combos"]
        if combo["is_available"] and all(line["size_id"] in sizes_by_id for line in combo["lines"])
    ]
    # A zero price marks a complimentary extra, which cannot be ordered as a meal.
    return [
        option
        for option in (*sizes_by_id.values(), *combos)
        if option.courses and option.price_kurus > 0
    ]


def _build_size_options(content: MenuContent) -> Iterator[MealOption]:
    for section in content["sections"]:
        if section["kind"] != MenuKind.PRODUCT:
            continue
        section_courses = frozenset({section["course"]} - {Course.OTHER})
        for item in section["items"]:
            if item["contains_alcohol"]:
                continue
            # Like a section without a course, an add-on is suggested only as part of a combo.
            courses = frozenset() if _is_add_on(item["name"]) else section_courses
            diets, interests = _get_diets(item), _get_interests(section, item)
            for size in item["sizes"]:
                if size["sold_out"]:
                    continue
                yield MealOption(
                    id=size["id"],
                    item_id=item["id"],
                    name=item["name"],
                    size_label=size["label"],
                    photo=item["photo"],
                    price_kurus=size["price_kurus"],
                    serving_count=size["serving_count"],
                    courses=courses,
                    allergens=None if size["allergens"] is None else frozenset(size["allergens"]),
                    diets=diets,
                    interests=interests,
                    is_hot_drink=_is_hot_drink(section, item),
                )


def _build_combo_option(combo: ComboDetail, sizes_by_id: Mapping[str, MealOption]) -> MealOption:
    parts = [sizes_by_id[line["size_id"]] for line in combo["lines"] if line["size_id"]]
    return MealOption(
        id=combo["id"],
        item_id=combo["id"],
        name=combo["name"],
        size_label="",
        photo=combo["photo"],
        price_kurus=combo["price_kurus"],
        serving_count=combo["serving_count"],
        courses=frozenset.union(*(part.courses for part in parts)),
        allergens=None if combo["allergens"] is None else frozenset(combo["allergens"]),
        diets=frozenset.intersection(*(part.diets for part in parts)),
        interests=frozenset.union(*(part.interests for part in parts)),
        is_combo=True,
        savings_kurus=combo["savings_kurus"],
    )


def _is_add_on(item_name: str) -> bool:
    words = split_folded_words(item_name)
    return " ".join(words) in ADD_ON_NAMES or not ADD_ON_FIRST_WORDS.isdisjoint(words[:1])


def _is_hot_drink(section: MenuSectionDetail, item: MenuItemDetail) -> bool:
    text = fold_text(f"{section['name']} {item['name']}")
    return section["course"] == Course.DRINK and any(word in text for word in HOT_DRINK_KEYWORDS)


def _get_diets(item: MenuItemDetail) -> frozenset[str]:
    if item["contains_pork"]:
        return frozenset()
    if DietTag.VEGAN in item["tags"]:
        return frozenset(Diet)
    if DietTag.VEGETARIAN in item["tags"]:
        return frozenset({Diet.VEGETARIAN, Diet.PORK_FREE})
    return frozenset({Diet.PORK_FREE})


def _get_interests(section: MenuSectionDetail, item: MenuItemDetail) -> frozenset[str]:
    text = fold_text(f"{section['name']} {item['name']}")
    interests = {
        interest
        for interest, keywords in INTEREST_KEYWORDS.items()
        if any(keyword in text for keyword in keywords)
    }
    if section["course"] == Course.DESSERT:
        interests.add(Interest.DESSERTS)
    if DietTag.LOCAL in item["tags"]:
        interests.add(Interest.LOCAL_FOOD)
    return frozenset(interests)
