import pytest

from apps.common.errors import ApiError
from apps.loyalty.services.scans import verify_scan
from apps.loyalty.services.stamps import add_stamp, undo_stamp
from apps.loyalty.tests.factories import StampProgramFactory, build_member_code


@pytest.fixture
def create_scan(clock, member):
    def verify_current_code(program):
        return verify_scan(
            business=program.business, program_id=program.id, member_code=build_member_code(member)
        )

    return verify_current_code


def test_scan_verified_before_another_stamp_meets_the_cooldown(create_scan, program, cashier):
    earlier_scan = create_scan(program)
    add_stamp(scan=create_scan(program), staff=cashier)

    with pytest.raises(ApiError) as error:
        add_stamp(scan=earlier_scan, staff=cashier)

    assert error.value.code == "stamp_cooldown"


def test_scan_verified_before_another_business_used_the_code_is_refused(
    create_scan, program, cashier
):
    earlier_scan = create_scan(program)
    add_stamp(scan=create_scan(StampProgramFactory()), staff=cashier)

    with pytest.raises(ApiError) as error:
        add_stamp(scan=earlier_scan, staff=cashier)

    assert error.value.code == "member_code_used"


def test_scan_verified_before_a_stamp_and_its_undo_reuses_the_card(
    create_scan, program, cashier, member
):
    earlier_scan = create_scan(program)
    receipt = add_stamp(scan=create_scan(program), staff=cashier)
    undo_stamp(business=program.business, staff=cashier, stamp_id=receipt["stamp_id"])

    add_stamp(scan=earlier_scan, staff=cashier)

    assert member.stamp_cards.get().stamp_count == 1
