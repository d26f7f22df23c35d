from typing import Any

from django.conf import settings
from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request

from apps.common.api import BaseView
from apps.common.downloads import render_download
from apps.common.responses import Ok
from apps.common.schemas import City, Health


class HealthView(BaseView):
    def get(self, request: Request) -> Ok[Health]:
        return Ok({"status": "ok"})


class CityView(BaseView):
    def get(self, request: Request) -> Ok[City]:
        return Ok(
            {
                "name": settings.CITY_NAME,
                "lat": settings.CITY_LAT,
                "lng": settings.CITY_LNG,
                "time_zone": settings.TIME_ZONE,
                "public_base_url": settings.PUBLIC_BASE_URL,
                "terms_url": settings.TERMS_URL or None,
                "privacy_url": settings.PRIVACY_URL or None,
                "contact_email": settings.CONTACT_EMAIL or None,
                "server_time": timezone.now(),
            }
        )


class DownloadView(BaseView):
    @extend_schema(responses={(200, "*/*"): OpenApiTypes.BINARY, "4XX": OpenApiTypes.OBJECT})
    def get(self, request: Request, token: str) -> HttpResponse:
        return render_download(token)


@extend_schema(exclude=True)
class UnknownRouteView(BaseView):
    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        raise NotFound
