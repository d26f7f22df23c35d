import factory

from apps.accounts.tests.factories import UserFactory
from apps.businesses.tests.factories import BusinessFactory
from apps.common.codes import generate_code
from apps.vouchers.models import VOUCHER_CODE_LENGTH, Voucher, VoucherSource


class VoucherFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Voucher

    user = factory.SubFactory(UserFactory)
    business = factory.SubFactory(BusinessFactory)
    code = factory.LazyFunction(lambda: generate_code(VOUCHER_CODE_LENGTH))
    reward = "Bedava kahve"
    source = VoucherSource.STAMP_CARD
