"""The fields of a menu file and the column titles that name them."""

from django.db import models

from apps.common.text import split_folded_words
from apps.menu_import.parsing.size_columns import SIZE_PRICE_TITLES
from apps.spreadsheets.headers import HeaderVocabulary


class ImportField(models.TextChoices):
    SECTION = "section"
    NAME = "name"
    SIZE = "size"
    PRICE = "price"
    # The price of the size that the column's title names. Any number of columns may have it.
    SIZE_PRICE = "size_price"
    ALLERGENS = "allergens"
    TRACE_ALLERGENS = "trace_allergens"
    DESCRIPTION = "description"
    INGREDIENTS = "ingredients"
    CALORIES = "calories"
    SERVING_COUNT = "serving_count"
    DURATION_MINUTES = "duration_minutes"
    CONTAINS_ALCOHOL = "contains_alcohol"
    CONTAINS_PORK = "contains_pork"
    TAGS = "tags"
    IS_ACTIVE = "is_active"


# The zero-based indexes of the columns that hold, or could hold, each field.
ColumnCandidates = dict[ImportField, list[int]]

# Titles match whole, so "Alış fiyatı", "Cost price" and "Ürün kodu" name no field.
MENU_VOCABULARY = HeaderVocabulary(
    {
        ImportField.SECTION: [
            "section, section name, menu section, category, category name, product category, "
            "bolum, bolum adi, kategori, kategori adi, urun kategorisi, urun grubu, grup, "
            "grup adi, menu grubu, group, product group",
            "ana kategori, ana grup, baslik, tur, type, course",
        ],
        ImportField.NAME: [
            "item, item name, menu item, product, product name, dish, dish name, service name, "
            "urun, urunler, urun adi, urun ad, urun ismi, urunun adi, yemek, yemek adi, hizmet, "
            "hizmet adi, stok adi, malzeme adi",
            "name, title, service, ad, adi, isim, ismi",
        ],
        ImportField.SIZE: [
            "size, size label, portion, portion size, variant, variation, boy, boyut, boyu, "
            "porsiyon, porsiyon adi, ebat, olcu, beden, varyant, secenek",
            "option, gramaj",
        ],
        ImportField.PRICE: [
            "price, prices, new price, sale price, selling price, unit price, menu price, fiyat, "
            "fiyati, fiyatlar, yeni fiyat, guncel fiyat, satis fiyati, satis fiyat, birim fiyat, "
            "birim fiyati, urun fiyati, menu fiyati, ucret, ucreti",
            "tutar, amount",
        ],
        ImportField.SIZE_PRICE: [", ".join(SIZE_PRICE_TITLES)],
        ImportField.ALLERGENS: [
            "allergens, allergen, allergen info, allergen information, allergies, allergy, "
            "alerjen, alerjenler, alerjenleri, allerjen, allerjenler, alerjen bilgisi, "
            "alerjen bilgileri, alerjen maddeler, alerjen madde, alerjen uyarisi, alerji"
        ],
        ImportField.TRACE_ALLERGENS: [
            "may contain, traces, trace allergens, may contain traces of, cross contamination, "
            "icerebilir, eser miktarda, eser miktarda icerebilir, iz miktarda, eser alerjenler, "
            "icerebilecegi alerjenler, olasi alerjenler, capraz bulasma, capraz bulas"
        ],
        ImportField.DESCRIPTION: [
            "description, item description, product description, desc, details, aciklama, "
            "aciklamasi, aciklamalar, urun aciklamasi, detay, tanim"
        ],
        ImportField.INGREDIENTS: ["ingredients, icindekiler, icerik, urun icerigi, malzemeler"],
        ImportField.CALORIES: ["calories, calorie, kcal, energy, kalori, kalori kcal, enerji"],
        ImportField.SERVING_COUNT: ["serves, servings, serving count, kisi sayisi, kac kisilik"],
        ImportField.DURATION_MINUTES: ["duration, duration minutes, minutes, sure, sure dk"],
        ImportField.CONTAINS_ALCOHOL: ["alcohol, contains alcohol, alkol, alkollu, alkol icerir"],
        ImportField.CONTAINS_PORK: ["pork, contains pork, domuz, domuz urunu, domuz eti"],
        ImportField.TAGS: ["diet tags, beslenme etiketleri"],
        ImportField.IS_ACTIVE: ["shown on menu, menude gorunur"],
    },
    ignored_words={"tl", "try", "lira", "kdv", "dahil", "incl", "vat"},
)

OTHER_AMOUNT_WORDS = {
    *("alis", "maliyet", "eski", "haric", "kurus", "dolar"),
    *("cost", "purchase", "old", "excl", "excluding", "eur", "euro", "usd", "gbp"),
}
FOREIGN_CURRENCY_SYMBOLS = {"€", "$", "£"}


def is_other_amount_title(title: str) -> bool:
    """Return whether a price column's `title` names anything but the selling price in lira."""
    return not (
        OTHER_AMOUNT_WORDS.isdisjoint(split_folded_words(title))
        and FOREIGN_CURRENCY_SYMBOLS.isdisjoint(title)
    )
