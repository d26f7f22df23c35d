from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.menu_import.parsing.prices import parse_price_kurus
from apps.menus.models import MAX_PRICE_KURUS
from apps.spreadsheets.tables import TableError

prices = st.integers(min_value=0, max_value=MAX_PRICE_KURUS)


@pytest.mark.parametrize(
    ("text", "expected_kurus"),
    [
        ("19.99", 1999),
        ("2,4", 240),
        ("550.00", 55000),
        ("1.250", 125000),
        ("1,250", 125000),
        ("1.250,50", 125050),
        ("1,250.50", 125050),
        ("1 250,50", 125050),
        ("₺75,50", 7550),
        ("75,50 ₺", 7550),
        ("20TL", 2000),
        ("TRY 20", 2000),
        ("20.- TL", 2000),
        ("Ücretsiz", 0),
    ],
)
def test_parses_typed_price(text, expected_kurus):
    assert parse_price_kurus(text) == expected_kurus


def test_numeric_cell_with_three_decimals_is_rounded_not_read_as_thousands():
    assert parse_price_kurus(Decimal("45.125")) == 4513


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "missing_price"),
        ("günlük", "invalid_price"),
        ("40/55", "invalid_price"),
        ("40-55", "invalid_price"),
        ("$5", "invalid_price"),
        ("0.500", "invalid_price"),
        ("1.250.50", "invalid_price"),
        ("1250.500", "invalid_price"),
        ("2027-05-12 00:00:00", "invalid_price"),
        ("-5", "negative_price"),
        ("-₺5", "negative_price"),
        ("8690504012345", "price_too_high"),
    ],
)
def test_refuses_price(text, expected_code):
    with pytest.raises(TableError) as raised:
        parse_price_kurus(text)

    assert raised.value.code == expected_code


@settings(deadline=None)
@given(
    price_kurus=prices,
    separators=st.sampled_from([(".", ","), (",", "."), ("", ","), ("", "."), ("\xa0", ",")]),
    template=st.sampled_from(["{}", "₺{}", "{} ₺", "{} TL", "{}tl", "TRY {}"]),
    omits_zero_kurus=st.booleans(),
)
def test_every_spelling_of_a_price_gives_that_price(
    price_kurus, separators, template, omits_zero_kurus
):
    group_separator, decimal_separator = separators
    lira, kurus = divmod(price_kurus, 100)
    amount = f"{lira:,}".replace(",", group_separator)
    if kurus or not omits_zero_kurus:
        amount += f"{decimal_separator}{kurus:02}"

    assert parse_price_kurus(template.format(amount)) == price_kurus


@settings(deadline=None)
@given(text=st.text() | st.text(alphabet="0123456789.,- ₺TL"))
def test_any_text_gives_a_price_in_range_or_a_table_error(text):
    try:
        price_kurus = parse_price_kurus(text)
    except TableError:
        return

    assert 0 <= price_kurus <= MAX_PRICE_KURUS
