import pytest

from apps.common.codes import normalize_code
from apps.common.text import fold_text, get_sort_key


@pytest.mark.parametrize(
    ("text", "expected"),
    [("İzmir", "izmir"), ("Işık", "isik"), ("ÇİBÖREK", "ciborek"), ("Kâğıt Şiş", "kagit sis")],
)
def test_folding_removes_turkish_letters_and_case(text, expected):
    assert fold_text(text) == expected


@pytest.mark.parametrize(
    "names", [["Cam", "Çay", "Dere"], ["Irmak", "İnci"], ["Ada", "Ada Kafe", "Adalar"]]
)
def test_sort_key_follows_the_turkish_alphabet(names):
    reversed_names = names[::-1]

    assert sorted(reversed_names, key=get_sort_key) == names


def test_typed_code_is_read_in_any_case_and_with_lookalike_letters():
    assert normalize_code(" demo-cafe ") == "DEM0CAFE"
