from django.urls import include, path, re_path

from apps.common.views import UnknownRouteView

urlpatterns = [
    path("api/v1/", include("config.api_urls")),
    re_path(r"^api/", UnknownRouteView.as_view()),
    path("", include("apps.privacy.page_urls")),
    path("", include("apps.web_menu.urls")),
]

handler500 = "apps.common.error_handler.render_server_error"
