"""Writes a menu as a table that imports back unchanged."""

from decimal import Decimal

from apps.common.localization import LocalizedText
from apps.menu_import.parsing.columns import ImportField
from apps.menus.choices import Allergen
from apps.menus.labels import DIET_TAG_LABELS, list_allergen_labels
from apps.menus.schemas import MenuItemDetail, MenuSizeDetail
from apps.menus.selectors.content import build_full_menu_content
from apps.spreadsheets.writer import OutputCell, write_csv, write_xlsx

WRITERS_BY_FILE_FORMAT = {"xlsx": write_xlsx, "csv": write_csv}
TITLES_BY_FIELD = {
    ImportField.SECTION: LocalizedText("Bölüm", "Section"),
    ImportField.NAME: LocalizedText("Ürün", "Item"),
    ImportField.SIZE: LocalizedText("Boy", "Size"),
    ImportField.PRICE: LocalizedText("Fiyat (TL)", "Price (TL)"),
    ImportField.ALLERGENS: LocalizedText("Alerjenler", "Allergens"),
    ImportField.DESCRIPTION: LocalizedText("Açıklama", "Description"),
    ImportField.INGREDIENTS: LocalizedText("İçindekiler", "Ingredients"),
    ImportField.CALORIES: LocalizedText("Kalori", "Calories"),
    ImportField.SERVING_COUNT: LocalizedText("Kişi sayısı", "Serves"),
    ImportField.DURATION_MINUTES: LocalizedText("Süre (dk)", "Duration (min)"),
    ImportField.CONTAINS_ALCOHOL: LocalizedText("Alkol", "Alcohol"),
    ImportField.CONTAINS_PORK: LocalizedText("Domuz ürünü", "Pork"),
    ImportField.TAGS: LocalizedText("Beslenme etiketleri", "Diet tags"),
    ImportField.IS_ACTIVE: LocalizedText("Menüde görünür", "Shown on menu"),
}
LABELS_BY_FLAG = {True: LocalizedText("evet", "yes"), False: LocalizedText("hayır", "no")}


def render_menu_export(*, business_id: str, file_format: str, language: str) -> bytes:
    """Return one row per size, hidden items included. An empty menu gives a blank template."""
    rows: list[list[OutputCell]] = [
        [title.get_text(language) for title in TITLES_BY_FIELD.values()]
    ]
    for section in build_full_menu_content(business_id)["sections"]:
        for item in section["items"]:
            for size in item["sizes"]:
                cells = _build_cells(section["name"], item, size, language)
                rows.append([cells[field] for field in TITLES_BY_FIELD])
    return WRITERS_BY_FILE_FORMAT[file_format](rows)


def _build_cells(
    section_name: str, item: MenuItemDetail, size: MenuSizeDetail, language: str
) -> dict[ImportField, OutputCell]:
    return {
        ImportField.SECTION: section_name,
        ImportField.NAME: item["name"],
        ImportField.SIZE: size["label"],
        ImportField.PRICE: Decimal(size["price_kurus"]).scaleb(-2),
        ImportField.ALLERGENS: _format_allergens(size["allergens"], language),
        ImportField.DESCRIPTION: item["description"],
        ImportField.INGREDIENTS: item["ingredients"],
        ImportField.CALORIES: item["calories"],
        ImportField.SERVING_COUNT: size["serving_count"],
        ImportField.DURATION_MINUTES: item["duration_minutes"],
        ImportField.CONTAINS_ALCOHOL: LABELS_BY_FLAG[item["contains_alcohol"]].get_text(language),
        ImportField.CONTAINS_PORK: LABELS_BY_FLAG[item["contains_pork"]].get_text(language),
        ImportField.TAGS: ", ".join(
            DIET_TAG_LABELS[tag].get_text(language) for tag in item["tags"]
        ),
        ImportField.IS_ACTIVE: LABELS_BY_FLAG[item["is_active"]].get_text(language),
    }


def _format_allergens(allergens: list[Allergen] | None, language: str) -> str:
    return "" if allergens is None else ", ".join(list_allergen_labels(allergens, language))
