import re

import pytest

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.menus.models import TableCode
from apps.menus.tests.factories import TableCodeFactory
from apps.table_cards import services


@pytest.fixture
def membership(db):
    return MembershipFactory(role=Role.STAFF)


@pytest.fixture
def client(create_client, membership):
    return create_client(membership.user)


@pytest.fixture
def url(membership):
    return f"/api/v1/businesses/{membership.business_id}/table-codes"


@pytest.fixture
def table(membership):
    return TableCodeFactory(business=membership.business, table_label="Masa 1")


def build_update(**overrides):
    return {"base_version": 1, "table_label": "Masa 1", "is_archived": False, **overrides}


def test_creates_many_tables_with_distinct_crockford_codes(client, url):
    labels = [f"Masa {number}" for number in range(1, 41)]

    tables = client.post(url, {"table_labels": labels}).json()["tables"]

    codes = {table["code"] for table in tables}
    assert len(codes) == 40
    assert all(re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", code) for code in codes)


def test_never_reassigns_a_code(membership, table, monkeypatch):
    codes = iter([table.code, "FRESH234"])
    monkeypatch.setattr(services, "generate_code", lambda length: next(codes))

    [created] = services.create_table_codes(business=membership.business, table_labels=["Bar"])

    assert created.code == "FRESH234"


def test_lists_tables_in_natural_order(client, url):
    client.post(url, {"table_labels": ["Masa 10", "Masa 2", "Çatı", "Bahçe 1"]})

    labels = [table["table_label"] for table in client.get(url).json()["tables"]]

    assert labels == ["Bahçe 1", "Çatı", "Masa 2", "Masa 10"]


def test_taken_label_cancels_the_batch(client, url, table):
    response = client.post(url, {"table_labels": ["Masa 2", "MASA 1"]})

    assert response.json()["params"] == {"table_label": "MASA 1"}
    assert TableCode.objects.count() == 1


def test_refuses_tables_past_the_limit(client, url, table, monkeypatch):
    monkeypatch.setattr(services, "MAX_TABLE_COUNT", 1)

    assert client.post(url, {"table_labels": ["Bar"]}).json()["code"] == "table_limit_reached"


def test_renaming_keeps_the_code(client, url, table):
    body = client.put(f"{url}/{table.id}", build_update(table_label="Cam kenarı")).json()

    assert (body["table_label"], body["code"]) == ("Cam kenarı", table.code)


def test_archived_code_still_opens_the_menu(client, guest_client, url, table):
    client.put(f"{url}/{table.id}", build_update(is_archived=True))

    assert guest_client.get(f"/api/v1/table-codes/{table.code}/menu").status_code == 200


def test_archived_label_can_be_used_again(client, url, table):
    client.put(f"{url}/{table.id}", build_update(is_archived=True))

    assert client.post(url, {"table_labels": ["Masa 1"]}).status_code == 201


def test_stale_edit_is_a_conflict(client, url, table):
    client.put(f"{url}/{table.id}", build_update(table_label="Bar"))

    assert client.put(f"{url}/{table.id}", build_update()).json()["code"] == "version_conflict"


def test_cannot_edit_the_table_of_another_business(client, url):
    assert client.put(f"{url}/{TableCodeFactory().id}", build_update()).status_code == 404
