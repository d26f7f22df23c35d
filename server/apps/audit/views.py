from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.audit.schemas import DecisionEntry
from apps.audit.selectors import list_decisions
from apps.common.pagination import Page, get_cursor
from apps.common.responses import Ok


class DecisionListView(AdminView):
    def get(self, request: Request) -> Ok[Page[DecisionEntry]]:
        return Ok(list_decisions(cursor=get_cursor(request)))
