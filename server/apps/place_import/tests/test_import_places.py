import io

import pytest
from django.core.management import CommandError, call_command

from apps.places.models import Place

pytestmark = pytest.mark.django_db

HEADER = "AD;TÜR;ENLEM;BOYLAM;Ziyaret saatleri;Kapalı günler;Adres"
MUSEUM = "Eti Arkeoloji Müzesi;MÜZE;39,7658;30,5130;8.30 - 17.00;Pazartesi;Atatürk Bulvarı 64"


@pytest.fixture
def import_lines(tmp_path, editor):
    def run_import(*lines, options=("--editor", editor.email)):
        path = tmp_path / "places.csv"
        path.write_text("\n".join(lines), encoding="cp1254")
        stdout = io.StringIO()
        call_command("import_places", path, *options, stdout=stdout)
        return stdout.getvalue()

    return run_import


def test_imports_a_turkish_excel_file(import_lines):
    import_lines("Gezilecek yerler", "", HEADER, MUSEUM)

    rows = Place.objects.values_list("name", "kind", "lat", "lng")
    assert list(rows) == [("Eti Arkeoloji Müzesi", "museum", 39.7658, 30.513)]


def test_hours_apply_to_every_day_that_is_not_closed(import_lines):
    import_lines(HEADER, MUSEUM)

    assert Place.objects.get().opening_hours["weekly"] == [
        {"day": day, "open": "08:30", "close": "17:00"} for day in (0, 2, 3, 4, 5, 6)
    ]


def test_reads_coordinates_copied_from_a_map(import_lines):
    import_lines("name,type,coordinates", 'Kentpark,park,"39.7738, 30.5527"')

    assert Place.objects.values_list("lat", "lng").get() == (39.7738, 30.5527)


def test_reimport_updates_by_name_and_keeps_absent_columns(import_lines):
    import_lines(HEADER, MUSEUM)

    import_lines("Ad;İlçe", "ETİ ARKEOLOJİ MÜZESİ;Odunpazarı")

    rows = Place.objects.values_list("district", "address")
    assert list(rows) == [("Odunpazarı", "Atatürk Bulvarı 64")]


def test_summary_counts_an_updated_place_as_changed(import_lines):
    import_lines(HEADER, MUSEUM)

    output = import_lines("Ad;İlçe", "Eti Arkeoloji Müzesi;Odunpazarı")

    assert "0 new, 1 changed, 0 unchanged" in output


def test_same_file_again_changes_nothing(import_lines):
    import_lines(HEADER, MUSEUM)

    assert "0 new, 0 changed, 1 unchanged" in import_lines(HEADER, MUSEUM)


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("Kentpark;park;30,55;39,77", "is far from"),
        ("Kentpark;park;39,77;", "not a decimal latitude and longitude"),
        ("Kentpark;kafe;39,77;30,55", "not museum, park or historic"),
        (";park;39,77;30,55", "name: This field is required"),
        ("Kentpark;park;39,77;30,55;sabah", "not of the form 09:00-17:00"),
        ("Kentpark;park;39,77;30,55;09:00-17:00;Pzt-Cuma", "list of weekdays"),
        ("Kentpark;park;39,77;30,55;09:00-17:00, 12:00-18:00", "opening_hours"),
        (MUSEUM, "repeats line 2"),
    ],
)
def test_invalid_row_is_named_and_cancels_the_import(import_lines, line, expected_message):
    with pytest.raises(CommandError, match=f"Line 3: .*{expected_message}"):
        import_lines(HEADER, MUSEUM, line)

    assert not Place.objects.exists()


def test_dry_run_saves_nothing(import_lines):
    assert "Eti Arkeoloji Müzesi" in import_lines(HEADER, MUSEUM, options=["--dry-run"])
    assert not Place.objects.exists()


def test_member_cannot_be_the_editor(import_lines, member):
    with pytest.raises(CommandError, match="No editor has the address"):
        import_lines(HEADER, MUSEUM, options=["--editor", member.email])


def test_header_without_rows_is_an_error(import_lines):
    with pytest.raises(CommandError, match="no rows below its header"):
        import_lines(HEADER)
