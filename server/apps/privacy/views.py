from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.businesses.selectors import build_venue_reference
from apps.common.city_time import get_city_today
from apps.common.downloads import create_download_link
from apps.common.responses import NoContent, Ok
from apps.common.schemas import DownloadLink
from apps.privacy.deletion import delete_account, list_solely_owned_businesses
from apps.privacy.export import render_account_export
from apps.privacy.schemas import DeletionRequirements


class AccountExportView(MemberView):
    def get(self, request: Request) -> Ok[DownloadLink]:
        file_name = f"damga-{get_city_today()}.json"
        return Ok(
            create_download_link(render_account_export, file_name=file_name, user_id=self.user.id)
        )


class AccountDeletionView(MemberView):
    # An idempotency record would be deleted with its member.
    uses_idempotency_key = False

    def get(self, request: Request) -> Ok[DeletionRequirements]:
        businesses = list_solely_owned_businesses(self.user)
        return Ok({"solely_owned_businesses": [build_venue_reference(row) for row in businesses]})

    @extend_schema(request=None)
    def post(self, request: Request) -> NoContent:
        delete_account(user=self.user)
        return NoContent()
