from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.businesses.api import BusinessView
from apps.common.requests import validate_body
from apps.common.responses import Created, Ok
from apps.menus.schemas import RepricingPreview, RepricingSummary, RepricingUndoResult
from apps.menus.selectors.editor_menu import build_repricing_summary
from apps.menus.serializers import ApplyRepricingSerializer, RepricingRuleSerializer
from apps.menus.services.repricing import (
    RepricingRule,
    apply_repricing,
    preview_repricing,
    undo_repricing,
)


class RepricingPreviewView(BusinessView):
    uses_idempotency_key = False

    @extend_schema(request=RepricingRuleSerializer)
    def post(self, request: Request, business_id: str) -> Ok[RepricingPreview]:
        rule = RepricingRule(**validate_body(request, RepricingRuleSerializer))
        return Ok(preview_repricing(business=self.business, rule=rule))


class RepricingListView(BusinessView):
    """Applies a previewed rule. Answers 409 if the menu changed after the preview."""

    @extend_schema(request=ApplyRepricingSerializer)
    def post(self, request: Request, business_id: str) -> Created[RepricingSummary]:
        body = validate_body(request, ApplyRepricingSerializer)
        menu_revision = body.pop("menu_revision")
        repricing_id = body.pop("id", None)
        repricing = apply_repricing(
            business=self.business,
            rule=RepricingRule(**body),
            menu_revision=menu_revision,
            repricing_id=repricing_id,
        )
        return Created(build_repricing_summary(repricing))


class RepricingUndoView(BusinessView):
    @extend_schema(request=None)
    def post(
        self, request: Request, business_id: str, repricing_id: str
    ) -> Ok[RepricingUndoResult]:
        return Ok(undo_repricing(business=self.business, repricing_id=repricing_id))
