import factory
import pyotp
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.businesses.tests.factories import BusinessFactory
from apps.loyalty.models import CardStatus, StampCard, StampProgram
from apps.loyalty.services.credentials import get_or_create_credential


class StampProgramFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StampProgram

    business = factory.SubFactory(BusinessFactory)
    name = "Kahve kartı"
    reward = "Bedava kahve"
    stamps_needed = 5


class StampCardFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StampCard

    user = factory.SubFactory(UserFactory)
    program = factory.SubFactory(StampProgramFactory)
    reward = factory.SelfAttribute("program.reward")
    stamps_needed = factory.SelfAttribute("program.stamps_needed")
    stamp_count = 1
    status = factory.LazyAttribute(
        lambda card: (
            CardStatus.FULL if card.stamp_count == card.stamps_needed else CardStatus.ACTIVE
        )
    )


def build_member_code(user, instant=None):
    """Return the code that the member's phone shows at `instant`, by default now."""
    credential = get_or_create_credential(user=user)
    return credential.member_number + pyotp.TOTP(credential.secret).at(instant or timezone.now())


def build_stamp_body(program, member_code):
    return {
        "business_id": program.business_id,
        "program_id": program.id,
        "member_code": member_code,
    }
