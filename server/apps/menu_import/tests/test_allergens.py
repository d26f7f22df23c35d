import pytest

from apps.menu_import.parsing.allergens import parse_allergens
from apps.menus.choices import Allergen
from apps.menus.labels import ALLERGEN_LABELS
from apps.spreadsheets.tables import TableError


@pytest.mark.parametrize(
    ("text", "expected_allergens"),
    [
        ("SÜT, FINDIK", ["milk", "tree_nuts"]),
        ("sut / yumurta", ["eggs", "milk"]),
        ("Gluten ve süt ürünleri içerir.", ["gluten", "milk"]),
        ("gluten yer fıstığı susam", ["gluten", "peanuts", "sesame"]),
        ("Fıstık (Antep)", ["tree_nuts"]),
        ("Wheat, eggs and dairy", ["gluten", "eggs", "milk"]),
        ("may contain traces of peanuts", ["peanuts"]),
        ("un, kaşar", ["gluten", "milk"]),
        ("soya sütü", ["soy"]),
        ("tree_nuts", ["tree_nuts"]),
        ("nuts", ["peanuts", "tree_nuts"]),
        ("sert kabuklular", ["tree_nuts"]),
    ],
)
def test_parses_allergens(text, expected_allergens):
    assert parse_allergens(text) == expected_allergens


@pytest.mark.parametrize("allergen", Allergen)
@pytest.mark.parametrize("language", ["tr", "en"])
def test_displayed_label_parses_to_its_allergen_only(allergen, language):
    assert parse_allergens(getattr(ALLERGEN_LABELS[allergen], language)) == [allergen]


@pytest.mark.parametrize("text", ["yok", "YOK", "Alerjen içermez", "None"])
def test_explicit_none_is_an_empty_declaration(text):
    assert parse_allergens(text) == []


@pytest.mark.parametrize("text", ["", "-", "?", "N/A", "bilinmiyor"])
def test_placeholder_is_undeclared(text):
    assert parse_allergens(text) is None


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("gluten, fıstık", "ambiguous_nut"),
        ("deniz ürünleri", "ambiguous_seafood"),
        ("çilek", "unknown_allergen"),
        ("glutensiz", "unknown_allergen"),
        ("gluten free", "unknown_allergen"),
        ("süt yok", "unknown_allergen"),
        ("içerir", "unknown_allergen"),
        ("süt 🥜", "unknown_allergen"),
        ("1, 7", "unknown_allergen"),
    ],
)
def test_refuses_to_guess(text, expected_code):
    with pytest.raises(TableError) as raised:
        parse_allergens(text)

    assert raised.value.code == expected_code
