import pytest

from apps.businesses.tests.factories import MembershipFactory
from apps.menus.models import Menu
from apps.menus.tests.bodies import build_item_body, build_size_body, list_sizes
from apps.menus.tests.factories import MenuSectionFactory, MenuSizeFactory
from apps.search_index.models import IndexedDocument
from apps.uploads.tests.factories import UploadFactory


@pytest.fixture
def save_latte(staff_client, editor_url, latte):
    def save(*sizes, **overrides):
        body = build_item_body(latte, *sizes, **overrides)
        return staff_client.put(f"{editor_url}/items/{latte.id}", body)

    return save


def is_indexed(item):
    return IndexedDocument.objects.filter(target_id=item.id, is_removed=False).exists()


def test_created_section_and_item_keep_the_client_ids(staff_client, editor_url, scan_menu, large):
    section = {"id": "a" * 16, "name": "Tatlılar", "kind": "product", "course": "dessert"}
    size_body = build_size_body(large, id="c" * 16)

    staff_client.post(f"{editor_url}/sections", section)
    staff_client.post(
        f"{editor_url}/items",
        build_item_body(large.item, size_body, id="b" * 16, section_id="a" * 16),
    )

    [item] = scan_menu()["sections"][1]["items"]
    assert (item["id"], item["sizes"][0]["id"]) == ("b" * 16, "c" * 16)


def test_edit_based_on_an_old_version_overwrites_nothing(save_latte, scan_menu, large):
    save_latte(build_size_body(large, price_kurus=6000))

    response = save_latte(build_size_body(large, price_kurus=100))

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert list_sizes(scan_menu())[0]["price_kurus"] == 6000


def test_two_sizes_can_swap_labels(save_latte, scan_menu, regular, large):
    save_latte(build_size_body(regular, label="Large"), build_size_body(large, label="Regular"))

    assert [size["label"] for size in list_sizes(scan_menu())] == ["Large", "Regular"]


def test_duplicate_size_labels_are_refused(save_latte, regular, large):
    response = save_latte(build_size_body(regular, label="Large"), build_size_body(large))

    assert response.json()["fields"][0]["code"] == "duplicate"


def test_item_edit_keeps_the_sold_out_switch(
    save_latte, staff_client, editor_url, scan_menu, large
):
    staff_client.put(f"{editor_url}/sizes/{large.id}/sold-out", {"sold_out": True})

    assert save_latte(build_size_body(large)).status_code == 200
    assert list_sizes(scan_menu())[0]["sold_out"] is True


@pytest.mark.parametrize(("price_kurus", "has_date"), [(5500, False), (6000, True)])
def test_price_date_moves_only_with_a_price(save_latte, large, price_kurus, has_date):
    save_latte(build_size_body(large, price_kurus=price_kurus), description="Double shot")

    assert (Menu.objects.get().prices_updated_at is not None) == has_date


@pytest.mark.parametrize("overrides", [{"is_active": False}, {"contains_alcohol": True}])
def test_hidden_or_alcoholic_item_leaves_the_search_index(save_latte, large, overrides):
    assert is_indexed(large.item)

    save_latte(build_size_body(large), **overrides)

    assert not is_indexed(large.item)


def test_items_of_a_deleted_section_leave_the_search_index(staff_client, editor_url, large):
    staff_client.delete(f"{editor_url}/sections/{large.item.section_id}")

    assert not is_indexed(large.item)


def test_editor_lists_hidden_items(staff_client, editor_url, business):
    MenuSizeFactory(item__business=business, item__is_active=False)

    assert len(list_sizes(staff_client.get(editor_url).json())) == 1


def test_reorder_keeps_unlisted_sections_last(staff_client, editor_url, business):
    first, second, third = (MenuSectionFactory(business=business, position=n) for n in range(3))

    staff_client.put(f"{editor_url}/section-order", {"ids": [third.id, "z" * 16, second.id]})

    sections = staff_client.get(editor_url).json()["sections"]
    assert [section["id"] for section in sections] == [third.id, second.id, first.id]


def test_duplicate_section_name_is_refused(staff_client, editor_url, latte):
    body = {"name": latte.section.name, "kind": "product", "course": "main"}

    assert staff_client.post(f"{editor_url}/sections", body).json()["code"] == "section_name_taken"


def test_helper_switch_reaches_the_cached_menu(staff_client, editor_url, scan_menu):
    scan_menu()

    staff_client.put(f"{editor_url}/meal-helper", {"is_on": True})

    assert scan_menu()["venue"]["meal_helper_on"] is True


def test_cashier_cannot_read_the_editor(create_client, business, editor_url):
    cashier = MembershipFactory(business=business, role="cashier").user

    assert create_client(cashier).get(editor_url).status_code == 403


def test_another_business_size_id_is_refused(save_latte, large):
    foreign_size = MenuSizeFactory()

    assert save_latte(build_size_body(foreign_size)).json()["code"] == "id_conflict"


def test_another_business_section_is_refused(save_latte, large):
    response = save_latte(build_size_body(large), section_id=MenuSectionFactory().id)

    assert response.status_code == 404


def test_another_business_item_cannot_be_deleted(staff_client, editor_url):
    assert staff_client.delete(f"{editor_url}/items/{MenuSizeFactory().item_id}").status_code == 404


def test_another_members_upload_is_refused(save_latte, large):
    response = save_latte(build_size_body(large), photo_id=UploadFactory().id)

    assert response.json()["code"] == "upload_not_found"
