import pytest

from apps.businesses.tests.factories import MembershipFactory
from apps.menus.tests.factories import MenuItemFactory, MenuSizeFactory, TableCodeFactory


@pytest.fixture
def staff_client(create_client, business):
    return create_client(MembershipFactory(business=business, role="staff").user)


@pytest.fixture
def editor_url(business):
    return f"/api/v1/businesses/{business.id}/menu"


@pytest.fixture
def latte(business):
    return MenuItemFactory(business=business, name="Latte")


@pytest.fixture
def regular(latte):
    return MenuSizeFactory(item=latte, label="Regular", price_kurus=4000, allergens=["milk"])


@pytest.fixture
def large(latte):
    return MenuSizeFactory(
        item=latte, label="Large", price_kurus=5500, allergens=["milk"], position=1
    )


@pytest.fixture
def table_code(business):
    return TableCodeFactory(business=business, code="DEM0CAFE", table_label="7")


@pytest.fixture
def scan_menu(guest_client, table_code):
    """Return a function that reads the menu through the table's code."""
    return lambda: guest_client.get(f"/api/v1/table-codes/{table_code.code}/menu").json()
