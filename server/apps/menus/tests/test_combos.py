import pytest

from apps.menus.tests.bodies import build_item_body, build_size_body
from apps.menus.tests.factories import MenuSizeFactory, create_combo_of


@pytest.fixture
def toast(business):
    return MenuSizeFactory(
        item__business=business, item__name="Toast", price_kurus=9000, allergens=["gluten"]
    )


@pytest.fixture
def combo(large, toast):
    return create_combo_of(large, toast, price_kurus=12000)


def test_combo_has_its_savings_and_the_allergens_of_all_lines(scan_menu, combo):
    [detail] = scan_menu()["combos"]

    assert (detail["savings_kurus"], detail["allergens"]) == (2500, ["gluten", "milk"])


def test_combo_with_an_undeclared_line_is_undeclared(scan_menu, business, toast):
    create_combo_of(toast, MenuSizeFactory(item__business=business, allergens=None))

    [detail] = scan_menu()["combos"]
    assert (detail["allergens"], detail["declared_allergens"]) == (None, ["gluten"])


def test_renaming_a_size_keeps_its_combo(staff_client, editor_url, scan_menu, combo, large):
    body = build_item_body(large.item, build_size_body(large, label="Grande"))

    staff_client.put(f"{editor_url}/items/{large.item_id}", body)

    [detail] = scan_menu()["combos"]
    assert (detail["is_available"], detail["lines"][0]["size_label"]) == (True, "Grande")


def test_deleting_a_size_makes_its_combo_unavailable_and_not_shorter(
    staff_client, editor_url, scan_menu, combo, regular
):
    body = build_item_body(regular.item, build_size_body(regular))

    staff_client.put(f"{editor_url}/items/{regular.item_id}", body)

    [detail] = scan_menu()["combos"]
    assert detail["is_available"] is False
    assert [line["item_name"] for line in detail["lines"]] == ["Latte", "Toast"]


def test_sold_out_size_makes_its_combo_unavailable(
    staff_client, editor_url, scan_menu, combo, toast
):
    staff_client.put(f"{editor_url}/sizes/{toast.id}/sold-out", {"sold_out": True})

    assert scan_menu()["combos"][0]["is_available"] is False


def test_deleting_a_combo_keeps_its_items(staff_client, editor_url, scan_menu, combo):
    staff_client.delete(f"{editor_url}/combos/{combo.id}")

    menu = scan_menu()
    assert (menu["combos"], len(menu["sections"])) == ([], 2)


def test_combo_with_another_business_size_is_refused(staff_client, editor_url, combo, scan_menu):
    lines = [{"size_id": MenuSizeFactory().id, "quantity": 1}]
    body = {"name": "Set", "price_kurus": 1, "serving_count": 1, "base_version": 1, "lines": lines}

    response = staff_client.put(f"{editor_url}/combos/{combo.id}", body)

    assert response.json()["code"] == "combo_size_missing"
    assert len(scan_menu()["combos"][0]["lines"]) == 2
