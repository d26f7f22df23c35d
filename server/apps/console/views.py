from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.businesses.api import BusinessView
from apps.common.responses import Ok
from apps.console.schemas import AdminSummary, ConsoleSummary
from apps.console.selectors import get_admin_summary, get_console_summary


class ConsoleSummaryView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[ConsoleSummary]:
        return Ok(get_console_summary(self.business))


class AdminSummaryView(AdminView):
    def get(self, request: Request) -> Ok[AdminSummary]:
        return Ok(get_admin_summary())
