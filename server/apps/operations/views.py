from rest_framework.request import Request

from apps.common.api import BaseView
from apps.common.responses import Ok
from apps.operations.readiness import Readiness, get_readiness


class ReadinessView(BaseView):
    def get(self, request: Request) -> Ok[Readiness]:
        return Ok(get_readiness())
