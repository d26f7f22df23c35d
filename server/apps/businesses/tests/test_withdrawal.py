import pytest

from apps.businesses.models import Business, BusinessStatus
from apps.campaigns.tests.factories import CampaignFactory
from apps.menus.models import TableCode


@pytest.fixture
def withdraw_with_status(owner_client, console_url):
    def withdraw(status):
        Business.objects.update(status=status)
        return owner_client.post(f"{console_url}/withdraw")

    return withdraw


@pytest.mark.parametrize("status", [BusinessStatus.PENDING, BusinessStatus.REJECTED])
def test_withdrawal_deletes_the_application(withdraw_with_status, status):
    withdraw_with_status(status)

    assert not Business.objects.exists()


@pytest.mark.parametrize("status", [BusinessStatus.APPROVED, BusinessStatus.SUSPENDED])
def test_business_that_was_listed_cannot_be_withdrawn(withdraw_with_status, status):
    assert withdraw_with_status(status).json()["code"] == "business_status_conflict"


def test_prepared_content_does_not_block_a_withdrawal(withdraw_with_status, business):
    TableCode.objects.create(business=business, code="7K2M9Q4T", table_label="Masa 1")
    CampaignFactory(business=business)

    assert withdraw_with_status(BusinessStatus.PENDING).status_code == 204
