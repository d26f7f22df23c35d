from datetime import datetime
from typing import TypedDict

from apps.businesses.schemas import VenueReference
from apps.loyalty.models import CardStatus, ProgramStatus, StampEventKind
from apps.vouchers.schemas import VoucherDetail


class MemberCredentialDetail(TypedDict):
    member_number: str
    secret: str


class CardProgress(TypedDict):
    reward: str
    stamps_needed: int
    stamp_count: int


class PassportCard(CardProgress):
    id: str
    program_name: str
    program_status: ProgramStatus
    status: CardStatus
    last_stamped_at: datetime | None
    venue: VenueReference


class Passport(TypedDict):
    cards: list[PassportCard]
    vouchers: list[VoucherDetail]


class PassportHistoryEntry(TypedDict):
    id: str
    kind: StampEventKind
    is_undone: bool
    created_at: datetime
    reward: str
    voucher_id: str | None
    venue: VenueReference


class VenueStampOffer(CardProgress):
    """A program on a venue page, with the member's own terms and progress if they hold a card."""

    program_id: str
    program_name: str


class StampReceipt(CardProgress):
    """The state of a card after a stamp or its undo."""

    stamp_id: str
    member_name: str
    visit_count: int
    undo_seconds: int


class CashierProgram(TypedDict):
    id: str
    name: str
    reward: str
    stamps_needed: int


class CashierSession(TypedDict):
    venue: VenueReference
    is_listed: bool
    can_manage_programs: bool
    programs: list[CashierProgram]
    today_stamp_count: int


class StampProgramDetail(CashierProgram):
    version: int
    status: ProgramStatus
    is_primary: bool
    open_card_count: int
    redeemed_card_count: int


class StampProgramList(TypedDict):
    venue: VenueReference
    active_program_limit: int | None
    is_owner: bool
    programs: list[StampProgramDetail]


class BusinessHistoryEntry(TypedDict):
    id: str
    kind: StampEventKind
    is_undone: bool
    created_at: datetime
    program_name: str
    member_name: str
    staff_name: str


class CashierTotal(TypedDict):
    staff_id: str
    staff_name: str
    stamp_count: int
    undo_count: int


class CashierTotals(TypedDict):
    day_count: int
    cashiers: list[CashierTotal]
