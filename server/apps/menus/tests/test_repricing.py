from decimal import Decimal

import pytest

from apps.menus.pricing import calculate_new_price
from apps.menus.tests.bodies import build_item_body, build_size_body, list_sizes
from apps.menus.tests.factories import MenuSizeFactory, create_combo_of
from apps.search_index.models import IndexedDocument


@pytest.mark.parametrize(
    ("price_kurus", "percent", "step_kurus", "expected"),
    [
        (5500, "15", 500, 6500),
        (1999, "15", 1, 2299),
        (5000, "15", 500, 6000),
        (4000, "-10", 100, 3600),
        pytest.param(2100, "1", 500, 2100, id="an increase never lowers a price"),
        pytest.param(200, "-10", 500, 200, id="rounding never makes an item free"),
        pytest.param(0, "15", 500, 0, id="a free item stays free"),
    ],
)
def test_calculate_new_price(price_kurus, percent, step_kurus, expected):
    assert calculate_new_price(price_kurus, Decimal(percent), step_kurus) == expected


@pytest.fixture
def rule(latte, regular, large):
    return {
        "percent": 15,
        "step_kurus": 500,
        "section_ids": [latte.section_id],
        "include_combos": True,
    }


@pytest.fixture
def apply_rule(staff_client, editor_url, rule):
    def apply(**fields):
        preview = staff_client.post(f"{editor_url}/repricing-preview", rule).json()
        body = rule | fields | {"menu_revision": preview["menu_revision"]}
        return staff_client.post(f"{editor_url}/repricings", body).json()

    return apply


def list_prices(menu):
    return [entry["price_kurus"] for entry in [*list_sizes(menu), *menu["combos"]]]


def test_preview_lists_changes_and_writes_nothing(staff_client, editor_url, rule, scan_menu):
    changes = staff_client.post(f"{editor_url}/repricing-preview", rule).json()["changes"]

    assert [change["new_price_kurus"] for change in changes] == [4500, 6500]
    assert list_prices(staff_client.get(editor_url).json()) == [4000, 5500]


def test_repricing_changes_the_chosen_section_and_combos(apply_rule, scan_menu, business, large):
    other_size = MenuSizeFactory(item__business=business, price_kurus=9000)
    create_combo_of(large, other_size, price_kurus=12000)

    apply_rule()

    assert list_prices(scan_menu()) == [4500, 6500, 9000, 14000]


def test_repricing_writes_every_batch(apply_rule, scan_menu, business, latte, monkeypatch):
    MenuSizeFactory(item__business=business, item__section=latte.section, price_kurus=10000)
    monkeypatch.setattr("apps.common.bulk_writes.BATCH_SIZE", 1)

    apply_rule()

    assert sorted(list_prices(scan_menu())) == [4500, 6500, 11500]


def test_repricing_indexes_every_batch(apply_rule, business, latte, monkeypatch):
    MenuSizeFactory(item__business=business, item__section=latte.section, price_kurus=10000)
    monkeypatch.setattr("apps.common.bulk_writes.BATCH_SIZE", 1)

    apply_rule()

    products = IndexedDocument.objects.filter(document_type="product")
    assert sorted(product.variants for product in products) == [[[4500, ["milk"]]], [[11500, []]]]


def test_item_of_another_section_keeps_its_version(apply_rule, business):
    other_item = MenuSizeFactory(item__business=business).item

    apply_rule()

    other_item.refresh_from_db()
    assert other_item.version == 1


def test_undo_restores_a_combos_price(apply_rule, staff_client, editor_url, scan_menu, large):
    create_combo_of(large, price_kurus=12000)
    repricing = apply_rule()

    staff_client.post(f"{editor_url}/repricings/{repricing['id']}/undo")

    assert list_prices(scan_menu()) == [4000, 5500, 12000]


def test_outdated_preview_is_refused(staff_client, editor_url, rule, business):
    preview = staff_client.post(f"{editor_url}/repricing-preview", rule).json()
    MenuSizeFactory(item__business=business)

    body = rule | {"menu_revision": preview["menu_revision"]}
    response = staff_client.post(f"{editor_url}/repricings", body)

    assert response.json()["code"] == "repricing_outdated"


def test_edit_queued_before_a_repricing_conflicts(apply_rule, staff_client, editor_url, large):
    queued_body = build_item_body(large.item, build_size_body(large))
    apply_rule()

    response = staff_client.put(f"{editor_url}/items/{large.item_id}", queued_body)

    assert response.json()["code"] == "version_conflict"


def test_undo_skips_a_price_edited_afterwards(
    apply_rule, staff_client, editor_url, scan_menu, regular, large
):
    repricing = apply_rule()
    sizes = build_size_body(regular, price_kurus=4500), build_size_body(large, price_kurus=7000)
    staff_client.put(
        f"{editor_url}/items/{large.item_id}", build_item_body(large.item, *sizes, base_version=2)
    )

    result = staff_client.post(f"{editor_url}/repricings/{repricing['id']}/undo").json()

    assert result == {"restored_count": 1, "skipped_count": 1}
    assert list_prices(scan_menu()) == [4000, 7000]


def test_only_the_latest_repricing_can_be_undone(apply_rule, staff_client, editor_url):
    first_repricing = apply_rule()
    apply_rule()

    response = staff_client.post(f"{editor_url}/repricings/{first_repricing['id']}/undo")

    assert response.json()["code"] == "repricing_not_undoable"


def test_repricing_is_undone_by_its_client_id(apply_rule, staff_client, editor_url, scan_menu):
    apply_rule(id="repricing0000000")

    staff_client.post(f"{editor_url}/repricings/repricing0000000/undo")

    assert list_prices(scan_menu()) == [4000, 5500]


def test_used_client_id_changes_no_price(apply_rule, scan_menu):
    apply_rule(id="repricing0000000")

    assert apply_rule(id="repricing0000000")["code"] == "id_conflict"
    assert list_prices(scan_menu()) == [4500, 6500]
