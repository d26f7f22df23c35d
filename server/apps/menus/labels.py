"""The wording of a menu outside the app: on the web page, in PDFs and in exports."""

from datetime import datetime

from apps.common.city_time import convert_to_city_time
from apps.common.date_formats import format_date_with_year
from apps.common.localization import Language, LocalizedText
from apps.menus.choices import Allergen, DietTag
from apps.menus.schemas import ComboDetail, MenuItemDetail

ALLERGEN_LABELS: dict[str, LocalizedText] = {
    Allergen.GLUTEN: LocalizedText("Gluten", "Gluten"),
    Allergen.CRUSTACEANS: LocalizedText("Kabuklular", "Crustaceans"),
    Allergen.EGGS: LocalizedText("Yumurta", "Eggs"),
    Allergen.FISH: LocalizedText("Balık", "Fish"),
    Allergen.PEANUTS: LocalizedText("Yer fıstığı", "Peanuts"),
    Allergen.SOY: LocalizedText("Soya", "Soy"),
    Allergen.MILK: LocalizedText("Süt", "Milk"),
    Allergen.TREE_NUTS: LocalizedText("Sert kabuklu yemiş", "Tree nuts"),
    Allergen.CELERY: LocalizedText("Kereviz", "Celery"),
    Allergen.MUSTARD: LocalizedText("Hardal", "Mustard"),
    Allergen.SESAME: LocalizedText("Susam", "Sesame"),
    Allergen.SULPHITES: LocalizedText("Sülfit", "Sulphites"),
    Allergen.LUPIN: LocalizedText("Acı bakla", "Lupin"),
    Allergen.MOLLUSCS: LocalizedText("Yumuşakçalar", "Molluscs"),
}
DIET_TAG_LABELS: dict[str, LocalizedText] = {
    DietTag.VEGETARIAN: LocalizedText("Vejetaryen", "Vegetarian"),
    DietTag.VEGAN: LocalizedText("Vegan", "Vegan"),
    DietTag.SPICY: LocalizedText("Acılı", "Spicy"),
    DietTag.SUGAR_FREE: LocalizedText("Şekersiz", "Sugar-free"),
    DietTag.LOCAL: LocalizedText("Yöresel", "Local"),
}
ALLERGENS_UNDECLARED = LocalizedText("Alerjen belirtilmemiş", "Allergens not declared")
OTHER_ALLERGENS_UNDECLARED = LocalizedText(
    "Diğer alerjenler belirtilmemiş", "Other allergens not declared"
)
NO_ALLERGENS = LocalizedText("Alerjen içermez", "No allergens")
CONTAINS_ALCOHOL = LocalizedText("Alkol içerir", "Contains alcohol")
CONTAINS_PORK = LocalizedText("Domuz ürünü içerir", "Contains pork")
COMBOS = LocalizedText("Set menüler", "Combos")
INGREDIENTS = LocalizedText("İçindekiler: {ingredients}", "Ingredients: {ingredients}")
DURATION = LocalizedText("{minutes} dk", "{minutes} min")
PRICES_UPDATED = LocalizedText("Fiyat değişiklik tarihi: {date}", "Prices updated {date}")
ALLERGEN_NOTICE = LocalizedText(
    "Alerjen bilgileri işletmenin beyanıdır. Alerjin varsa personele de söyle.",
    "Allergens are as declared by the venue. If you have an allergy, tell the staff too.",
)

_TURKISH_SEPARATORS = str.maketrans(",.", ".,")


def format_price(price_kurus: int, language: str) -> str:
    """Return "₺1.250,50" in Turkish and "₺1,250.50" in English. Whole lira have no decimals."""
    lira, kurus = divmod(price_kurus, 100)
    amount = f"₺{lira:,}.{kurus:02}" if kurus else f"₺{lira:,}"
    return amount if language == Language.ENGLISH else amount.translate(_TURKISH_SEPARATORS)


def format_prices_updated(instant: datetime, language: str) -> str:
    date = format_date_with_year(convert_to_city_time(instant))
    return PRICES_UPDATED.format(date=date).get_text(language)


def list_allergen_labels(allergens: list[Allergen] | None, language: str) -> list[str]:
    """Return at least one label, so that "none" and "undeclared" never look alike."""
    if not allergens:
        return [(ALLERGENS_UNDECLARED if allergens is None else NO_ALLERGENS).get_text(language)]
    return [ALLERGEN_LABELS[allergen].get_text(language) for allergen in allergens]


def list_combo_allergen_labels(combo: ComboDetail, language: str) -> list[str]:
    if combo["allergens"] is None and combo["declared_allergens"]:
        declared_labels = list_allergen_labels(combo["declared_allergens"], language)
        return [*declared_labels, OTHER_ALLERGENS_UNDECLARED.get_text(language)]
    return list_allergen_labels(combo["allergens"], language)


def list_warning_labels(entry: MenuItemDetail | ComboDetail, language: str) -> list[str]:
    flags = {CONTAINS_ALCOHOL: entry["contains_alcohol"], CONTAINS_PORK: entry["contains_pork"]}
    return [label.get_text(language) for label, is_set in flags.items() if is_set]


def list_fact_labels(item: MenuItemDetail, language: str) -> list[str]:
    """Return the item's diet tags, calories and duration."""
    labels = [DIET_TAG_LABELS[tag].get_text(language) for tag in item["tags"]]
    if item["calories"] is not None:
        labels.append(f"{item['calories']} kcal")
    if item["duration_minutes"] is not None:
        labels.append(DURATION.format(minutes=item["duration_minutes"]).get_text(language))
    return labels


def describe_combo_lines(combo: ComboDetail) -> str:
    return ", ".join(
        f"{line['quantity']} × {line['item_name']}"
        + (f" ({line['size_label']})" if line["size_label"] else "")
        for line in combo["lines"]
    )
