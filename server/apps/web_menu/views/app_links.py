"""The files by which iOS and Android verify that the app may open this site's links."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

APPLICATION_ID = "app.damga"
# First path segments that the app has a screen for. Other paths stay in the browser.
APP_PATH_ROOTS = (
    *("t", "venues", "places", "events", "campaigns", "guides"),
    *("passport", "contest", "weekly-picks", "inbox", "search", "profile", "console", "admin"),
)


@require_safe
def show_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404("APPLE_TEAM_ID is not set.")
    components = [{"/": path} for root in APP_PATH_ROOTS for path in (f"/{root}", f"/{root}/*")]
    app_id = f"{settings.APPLE_TEAM_ID}.{APPLICATION_ID}"
    return JsonResponse({"applinks": {"details": [{"appIDs": [app_id], "components": components}]}})


@require_safe
def show_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404("ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APPLICATION_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
