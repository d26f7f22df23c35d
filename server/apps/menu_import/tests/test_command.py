import io
import json
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from apps.businesses.tests.factories import BusinessFactory
from apps.menus.models import MenuItem, MenuSize
from apps.spreadsheets.tests.workbooks import build_workbook

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def run_import(*args):
    stdout = io.StringIO()
    call_command("import_menu", *args, stdout=stdout)
    return stdout.getvalue()


@pytest.fixture
def two_sheet_workbook(tmp_path):
    path = tmp_path / "menu.xlsx"
    header = ["Ürün", "Fiyat"]
    path.write_bytes(
        build_workbook({"Yaz": [header, ["Ayran", 20]], "Kış": [header, ["Boza", 70]]})
    )
    return path


@pytest.mark.parametrize(
    "file_name",
    ["clean.csv", "excel-turkish-windows.csv", "pasted-cells.txt", "point-of-sale-export.xlsx"],
)
def test_dry_run_prints_the_expected_rows(file_name):
    expected_rows = json.loads((SAMPLE_DIRECTORY / "expected.json").read_bytes())

    assert json.loads(run_import(SAMPLE_DIRECTORY / file_name, "--dry-run")) == expected_rows


@pytest.mark.django_db
def test_imports_the_sample_menu():
    run_import(SAMPLE_DIRECTORY / "clean.csv", "--business", BusinessFactory().id)

    assert (MenuItem.objects.count(), MenuSize.objects.count()) == (14, 18)


def test_names_each_invalid_line():
    with pytest.raises(CommandError) as raised:
        run_import(SAMPLE_DIRECTORY / "invalid-rows.csv", "--dry-run")

    assert str(raised.value).splitlines()[1:] == [
        "Line 3: The price 'günlük' is not a number.",
        "Line 4: The name is empty.",
        "Line 5: The price '-5' is negative.",
        "Line 6: The allergen 'fıstık' is ambiguous. "
        "Write 'yer fıstığı' (peanuts) or 'Antep fıstığı' (pistachios).",
        "Line 7: The row repeats line 2 with another price or allergens.",
    ]


@pytest.mark.django_db
def test_invalid_file_imports_nothing():
    with pytest.raises(CommandError, match="Nothing was imported"):
        run_import(SAMPLE_DIRECTORY / "invalid-rows.csv", "--business", BusinessFactory().id)

    assert not MenuItem.objects.exists()


@pytest.mark.django_db
def test_unknown_business_is_reported():
    with pytest.raises(CommandError, match="No business has the ID 'missing'"):
        run_import(SAMPLE_DIRECTORY / "clean.csv", "--business", "missing")


def test_missing_file_is_reported(tmp_path):
    with pytest.raises(CommandError, match="Cannot read"):
        run_import(tmp_path / "missing.csv", "--dry-run")


def test_workbook_with_two_menus_asks_for_a_sheet(two_sheet_workbook):
    with pytest.raises(CommandError, match="Choose one of 'Yaz', 'Kış'"):
        run_import(two_sheet_workbook, "--dry-run")


def test_sheet_option_selects_the_worksheet(two_sheet_workbook):
    rows = json.loads(run_import(two_sheet_workbook, "--dry-run", "--sheet", "Kış"))

    assert [row["name"] for row in rows] == ["Boza"]
