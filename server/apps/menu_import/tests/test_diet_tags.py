import pytest

from apps.menu_import.parsing.diet_tags import parse_diet_tags
from apps.spreadsheets.tables import TableError


@pytest.mark.parametrize(
    ("text", "expected_tags"),
    [
        ("ACILI, vegan", ["vegan", "spicy"]),
        ("Sugar-free / Local", ["sugar_free", "local"]),
        ("yok", []),
        ("", None),
    ],
)
def test_parses_diet_tags(text, expected_tags):
    assert parse_diet_tags(text) == expected_tags


def test_unknown_diet_tag_is_an_error():
    with pytest.raises(TableError, match="'keto' is not a diet tag"):
        parse_diet_tags("vegan, keto")
