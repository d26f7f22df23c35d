import logging

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.businesses.tests.factories import BusinessFactory
from apps.menus.tests.factories import MenuSizeFactory, create_combo_of

REQUEST = {"budget_kurus": 50000, "party_size": 1, "excluded_allergens": ["peanuts", "tree_nuts"]}


@pytest.fixture
def business(db):
    return BusinessFactory(meal_helper_on=True)


def request_suggestions(client, business, headers=None, **overrides):
    url = f"/api/v1/venues/{business.id}/meal-suggestions"
    return client.post(url, REQUEST | overrides, headers=headers)


def list_suggested_ids(response):
    return {line["id"] for entry in response.json()["suggestions"] for line in entry["lines"]}


def test_exclusions_apply_per_size_and_to_combos(member_client, business):
    plain = MenuSizeFactory(item__business=business, allergens=["milk"])
    with_nuts = MenuSizeFactory(item=plain.item, allergens=["milk", "tree_nuts"])
    create_combo_of(plain, with_nuts)

    assert list_suggested_ids(request_suggestions(member_client, business)) == {plain.id}


def test_reasons_name_the_budget_and_the_exclusions(member_client, business):
    MenuSizeFactory(item__business=business, price_kurus=48000)

    suggestion = request_suggestions(member_client, business).json()["suggestions"][0]

    assert suggestion["reasons"] == [
        {"code": "under_budget", "amount_kurus": 2000},
        {"code": "avoids_allergens", "allergens": ["peanuts", "tree_nuts"]},
    ]


def test_request_writes_nothing_even_with_an_idempotency_key(member_client, business):
    MenuSizeFactory(item__business=business)

    with CaptureQueriesContext(connection) as queries:
        response = request_suggestions(member_client, business, {"Idempotency-Key": "meal-request"})

    assert response.status_code == 200
    assert {query["sql"].split()[0] for query in queries} == {"SELECT"}


@pytest.mark.parametrize("allergen", ["molluscs", "molluscs and more"], ids=["valid", "invalid"])
def test_exclusions_are_not_logged(member_client, business, caplog, allergen):
    MenuSizeFactory(item__business=business)

    with caplog.at_level(logging.DEBUG):
        request_suggestions(member_client, business, excluded_allergens=[allergen])

    assert caplog.records
    assert "molluscs" not in str([vars(record) for record in caplog.records])


def test_hidden_items_are_not_suggested(member_client, business):
    MenuSizeFactory(item__business=business, item__is_active=False)

    assert list_suggested_ids(request_suggestions(member_client, business)) == set()


def test_guest_is_refused(guest_client, business):
    assert request_suggestions(guest_client, business).status_code == 401


def test_business_with_the_helper_off_is_refused(member_client):
    response = request_suggestions(member_client, BusinessFactory(meal_helper_on=False))

    assert (response.status_code, response.json()["code"]) == (403, "meal_helper_off")


def test_unknown_allergen_is_refused_instead_of_ignored(member_client, business):
    response = request_suggestions(member_client, business, excluded_allergens=["nuts"])

    assert response.status_code == 400
