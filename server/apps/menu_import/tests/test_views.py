from datetime import timedelta

import pytest
import time_machine
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.menu_import.models import ImportDraft
from apps.menu_import.tasks import delete_expired_drafts
from apps.menus.models import MenuSize
from apps.menus.tests.factories import MenuSizeFactory
from apps.spreadsheets.reader import read_sheets
from apps.spreadsheets.tests.workbooks import build_workbook

NAME_AND_PRICE = [{"index": 0, "field": "name"}, {"index": 1, "field": "price"}]
OPTIONS = {"sheet_index": 0, "columns": NAME_AND_PRICE, "sections": []}


@pytest.fixture
def membership(db):
    return MembershipFactory(role=Role.STAFF)


@pytest.fixture
def client(create_client, membership):
    return create_client(membership.user)


@pytest.fixture
def url(membership):
    return f"/api/v1/businesses/{membership.business_id}/menu-imports"


@pytest.fixture
def paste_cells(client, url):
    return lambda text: client.post(url, {"text": text}).json()


def upload_file(client, url, content):
    return client.post(url, {"file": SimpleUploadedFile("menu", content)}, format="multipart")


def test_pasted_cells_return_detected_columns(paste_cells):
    table = paste_cells("Ürün\tMaliyet\tFiyat\nÇay\t8\t20")

    assert [(column["field"], column["sample_values"]) for column in table["columns"]] == [
        ("name", ["Çay"]),
        (None, ["8"]),
        ("price", ["20"]),
    ]


def test_upload_selects_the_sheet_that_holds_the_menu(client, url):
    content = build_workbook({"Notlar": [["Selam"]], "Menü": [["Ürün", "Fiyat"], ["Çay", 20]]})

    table = upload_file(client, url, content).json()

    assert (table["sheet_names"], table["sheet_index"]) == (["Notlar", "Menü"], 1)


def test_unreadable_upload_names_the_cause(client, url):
    response = upload_file(client, url, b"PK\x03\x04")

    assert (response.status_code, response.json()["code"]) == (400, "unsupported_table_format")


def test_table_without_a_header_imports_with_chosen_columns(client, url, paste_cells):
    table = paste_cells("Çay\t20\nBoza\t70")

    assert client.post(f"{url}/{table['id']}/apply", OPTIONS).json()["new"] == 2


def test_choosing_another_sheet_detects_its_columns(client, url):
    content = build_workbook({"Yaz": [["Ürün", "Fiyat"]], "Kış": [["Fiyat", "Ürün"], [70, "Boza"]]})
    table = upload_file(client, url, content).json()

    response = client.get(f"{url}/{table['id']}", {"sheet_index": 1})

    assert [column["field"] for column in response.json()["columns"]] == ["price", "name"]


def test_unrecognised_header_can_be_declared(client, url, paste_cells):
    table = paste_cells("Ne\tKaça\nÇay\t20")

    response = client.get(f"{url}/{table['id']}", {"sheet_index": 0, "has_header": True})

    assert [column["title"] for column in response.json()["columns"]] == ["Ne", "Kaça"]


def test_preview_separates_new_changed_and_invalid_rows(client, url, paste_cells, membership):
    MenuSizeFactory(item__business=membership.business, item__name="Çay", price_kurus=2000)
    table = paste_cells("Ürün\tFiyat\nÇay\t25\nBoza\t70\nSalep\tsorunuz")

    preview = client.post(f"{url}/{table['id']}/preview", OPTIONS).json()

    assert [row["name"] for row in preview["new_rows"]] == ["Boza"]
    assert [row["previous_price_kurus"] for row in preview["changed_rows"]] == [2000]
    assert [row["line_number"] for row in preview["invalid_rows"]] == [4]


def test_preview_saves_nothing(client, url, paste_cells):
    table = paste_cells("Ürün\tFiyat\nÇay\t25")

    client.post(f"{url}/{table['id']}/preview", OPTIONS)

    assert not MenuSize.objects.exists()


def test_apply_refuses_invalid_rows(client, url, paste_cells):
    table = paste_cells("Ürün\tFiyat\nÇay\t25\nSalep\tsorunuz")

    assert client.post(f"{url}/{table['id']}/apply", OPTIONS).json()["code"] == "invalid_rows"


def test_apply_retried_with_its_key_replays_the_first_response(client, url, paste_cells):
    apply_url = f"{url}/{paste_cells('Çay;25')['id']}/apply"
    headers = {"Idempotency-Key": "0123456789abcdef"}
    client.post(apply_url, OPTIONS, headers=headers)

    assert client.post(apply_url, OPTIONS, headers=headers).json()["new"] == 1


def test_one_column_cannot_hold_two_fields(client, url, paste_cells):
    columns = [{"index": 0, "field": "name"}, {"index": 0, "field": "price"}]

    response = client.post(
        f"{url}/{paste_cells('Çay;25')['id']}/preview", {**OPTIONS, "columns": columns}
    )

    assert response.json()["code"] == "validation_failed"


def test_another_business_cannot_read_the_draft(create_client, paste_cells):
    table = paste_cells("Çay;25")
    other = MembershipFactory()

    response = create_client(other.user).get(
        f"/api/v1/businesses/{other.business_id}/menu-imports/{table['id']}", {"sheet_index": 0}
    )

    assert response.status_code == 410


def test_abandoned_draft_is_deleted(paste_cells):
    paste_cells("Çay;25")

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        delete_expired_drafts()

    assert not ImportDraft.objects.exists()


def test_export_link_serves_the_menu_without_a_session(client, guest_client, membership):
    MenuSizeFactory(item__business=membership.business, item__name="Çay")
    export_url = f"/api/v1/businesses/{membership.business_id}/menu-export"
    link = client.get(export_url, {"file_format": "xlsx"}).json()

    rows = read_sheets(guest_client.get(link["url"]).content)[0].rows

    assert (link["file_name"], rows[1].get_text(1)) == ("koprubasi-kahve-menu.xlsx", "Çay")


SIZE_PRICE_OPTIONS = OPTIONS | {
    "has_header": True,
    "columns": [
        {"index": 0, "field": "name"},
        {"index": 1, "field": "size_price"},
        {"index": 2, "field": "size_price"},
    ],
}


def test_chosen_size_price_columns_are_named_by_their_titles(client, url, paste_cells):
    table = paste_cells("Ürün\tS\tL\nLatte\t90\t120")

    preview = client.post(f"{url}/{table['id']}/preview", SIZE_PRICE_OPTIONS).json()

    assert [row["size"] for row in preview["new_rows"]] == ["S", "L"]


def test_size_price_column_without_a_title_is_refused(client, url, paste_cells):
    table = paste_cells("Latte\t90\t120")

    response = client.post(
        f"{url}/{table['id']}/preview", SIZE_PRICE_OPTIONS | {"has_header": False}
    )

    assert response.json()["code"] == "untitled_size_column"
