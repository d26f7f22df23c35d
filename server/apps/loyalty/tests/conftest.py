from datetime import UTC, datetime

import pytest

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.loyalty.tests.factories import StampProgramFactory, build_member_code, build_stamp_body


@pytest.fixture
def clock(time_machine):
    """Freeze the clock at the start of a 30-second step."""
    time_machine.move_to(datetime(2027, 5, 10, 12, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def program(db):
    return StampProgramFactory()


@pytest.fixture
def cashier(program):
    return MembershipFactory(
        business=program.business, role=Role.CASHIER, user__display_name="Efe Karaca"
    ).user


@pytest.fixture
def cashier_client(create_client, cashier):
    return create_client(cashier)


@pytest.fixture
def owner_client(create_client, program):
    return create_client(MembershipFactory(business=program.business, role=Role.OWNER).user)


@pytest.fixture
def scan_code(clock, cashier_client, program, member):
    """Return a function that scans `member_code`, by default the member's current code."""

    def send_scan(member_code=None, idempotency_key=None):
        body = build_stamp_body(program, member_code or build_member_code(member))
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return cashier_client.post("/api/v1/stamps", body, headers=headers)

    return send_scan
