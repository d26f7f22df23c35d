from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.responses import Ok
from apps.loyalty.schemas import MemberCredentialDetail, Passport, PassportHistoryEntry
from apps.loyalty.selectors.passport import (
    build_passport_history_entry,
    get_passport,
    get_passport_history,
)
from apps.loyalty.services.cards import redeem_card
from apps.loyalty.services.credentials import get_or_create_credential
from apps.vouchers.schemas import VoucherDetail
from apps.vouchers.selectors import build_voucher_detail


class PassportView(MemberView):
    def get(self, request: Request) -> Ok[Passport]:
        return Ok(get_passport(self.user.id))


class MemberCredentialView(MemberView):
    def get(self, request: Request) -> Ok[MemberCredentialDetail]:
        credential = get_or_create_credential(user=self.user)
        response: Ok[MemberCredentialDetail] = Ok(
            {"member_number": credential.member_number, "secret": credential.secret}
        )
        response["Cache-Control"] = "no-store"
        return response


class PassportHistoryView(MemberView):
    def get(self, request: Request) -> Ok[Page[PassportHistoryEntry]]:
        return Ok(
            paginate(
                get_passport_history(self.user.id),
                ordering=("-created_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda events: [build_passport_history_entry(row) for row in events],
            )
        )


class CardRedemptionView(MemberView):
    @extend_schema(request=None)
    def post(self, request: Request, card_id: str) -> Ok[VoucherDetail]:
        return Ok(build_voucher_detail(redeem_card(user=self.user, card_id=card_id)))
