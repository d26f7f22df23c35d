from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.businesses.api import BusinessView
from apps.businesses.models import Role
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_body, validate_query
from apps.common.responses import NoContent, Ok
from apps.loyalty.models import StampProgram
from apps.loyalty.schemas import BusinessHistoryEntry, CashierTotals, StampProgramList
from apps.loyalty.selectors.cashier import (
    build_business_history_entry,
    get_business_history,
    get_cashier_totals,
)
from apps.loyalty.selectors.programs import get_program_list
from apps.loyalty.serializers import (
    NewProgramSerializer,
    ProgramChangesSerializer,
    ProgramStatusChangeSerializer,
    StampHistoryQuerySerializer,
)
from apps.loyalty.services.programs import (
    choose_primary_program,
    create_program,
    set_program_status,
    update_program,
)


class ProgramListView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[StampProgramList]:
        return Ok(get_program_list(business=self.business, role=self.membership.role))

    @extend_schema(request=NewProgramSerializer)
    def post(self, request: Request, business_id: str) -> NoContent:
        create_program(business=self.business, **validate_body(request, NewProgramSerializer))
        return NoContent()


class BaseProgramView(BusinessView):
    def get_program(self, program_id: str) -> StampProgram:
        return get_object_or_404(self.business.stamp_programs, id=program_id)


class ProgramView(BaseProgramView):
    @extend_schema(request=ProgramChangesSerializer)
    def put(self, request: Request, business_id: str, program_id: str) -> NoContent:
        program = self.get_program(program_id)
        update_program(program=program, **validate_body(request, ProgramChangesSerializer))
        return NoContent()


class ProgramStatusView(BaseProgramView):
    @extend_schema(request=ProgramStatusChangeSerializer)
    def put(self, request: Request, business_id: str, program_id: str) -> NoContent:
        program = self.get_program(program_id)
        set_program_status(program=program, **validate_body(request, ProgramStatusChangeSerializer))
        return NoContent()


class PrimaryProgramView(BaseProgramView):
    required_role = Role.OWNER

    @extend_schema(request=None)
    def put(self, request: Request, business_id: str, program_id: str) -> NoContent:
        choose_primary_program(program=self.get_program(program_id))
        return NoContent()


class StampHistoryView(BusinessView):
    @extend_schema(parameters=[StampHistoryQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[Page[BusinessHistoryEntry]]:
        staff_id = validate_query(request, StampHistoryQuerySerializer).get("staff_id")
        return Ok(
            paginate(
                get_business_history(business=self.business, staff_id=staff_id),
                ordering=("-created_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda events: [build_business_history_entry(row) for row in events],
            )
        )


class CashierTotalsView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[CashierTotals]:
        return Ok(get_cashier_totals(self.business))
