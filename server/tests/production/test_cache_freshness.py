"""Each worker caches menus, the search index and the catalog. Writes here go through WEB_B."""

import secrets

import pytest

from apps.menus.tests.bodies import build_new_item_body
from tests.production.city import WEB_A, read_json


class PublishedItem:
    """A menu item, and what a diner reads about it from WEB_A."""

    def __init__(self, stack, cafe):
        self.cafe = cafe
        self.diner = stack.create_client(WEB_A)
        self.menu_path = f"/businesses/{cafe.id}/menu"
        section = {"name": "İçecekler", "kind": "product", "course": "drink"}
        section = read_json(cafe.owner.client.post(f"{self.menu_path}/sections", json=section))
        self.size = {
            "id": secrets.token_hex(8),
            "label": "",
            "price_kurus": 9000,
            "allergens": [],
            "serving_count": 1,
        }
        self.body = build_new_item_body(section["id"], f"Salep {secrets.token_hex(8)}", self.size)
        self.id = read_json(cafe.owner.client.post(f"{self.menu_path}/items", json=self.body))["id"]
        path = f"/businesses/{cafe.id}/table-codes"
        tables = read_json(cafe.owner.client.post(path, json={"table_labels": ["Masa 1"]}))
        self.table_code = tables["tables"][0]["code"]

    def update_size(self, **changes):
        body = {**self.body, "sizes": [self.size | changes], "base_version": 1}
        read_json(self.cafe.owner.client.put(f"{self.menu_path}/items/{self.id}", json=body))

    def request_menu(self):
        return self.diner.get(f"/table-codes/{self.table_code}/menu")

    def read_menu_size(self):
        return read_json(self.request_menu())["sections"][0]["items"][0]["sizes"][0]

    def search_prices(self, **filters):
        body = {"q": self.body["name"], "tab": "products", **filters}
        [page] = read_json(self.diner.post("/search", json=body))["pages"]
        return [result["summary"]["price_kurus"] for result in page["results"]]

    def is_venue_nearby(self):
        results = read_json(self.diner.get("/venues"))["results"]
        return self.cafe.id in [result["summary"]["id"] for result in results]


@pytest.fixture
def cached_item(stack, cafe):
    item = PublishedItem(stack, cafe)
    assert item.read_menu_size()["price_kurus"] == 9000
    assert item.search_prices(excluded_allergens=["milk"]) == [9000]
    assert item.is_venue_nearby()
    return item


def test_other_worker_serves_a_new_price_at_once(cached_item):
    cached_item.update_size(price_kurus=9500)

    assert cached_item.search_prices() == [9500]
    assert cached_item.read_menu_size()["price_kurus"] == 9500


def test_other_worker_serves_a_new_allergen_at_once(cached_item):
    cached_item.update_size(allergens=["milk"])

    assert cached_item.search_prices(excluded_allergens=["milk"]) == []
    assert cached_item.read_menu_size()["allergens"] == ["milk"]


def test_other_worker_hides_a_suspended_venue_at_once(cached_item, cafe, city_editor):
    body = {"reason": "Adres doğrulanamadı."}

    read_json(city_editor.client.post(f"/admin/businesses/{cafe.id}/suspend", json=body))

    assert not cached_item.is_venue_nearby()
    assert cached_item.search_prices() == []
    assert cached_item.request_menu().status_code == 404
