from django.urls import path, re_path

from apps.common.targets import TargetType
from apps.web_menu.views import app_links, menus, shared_links

APP_PATH_PATTERN = rf"^(?:(?:{'|'.join(app_links.APP_PATH_ROOTS)})(?:/[\w/-]*)?)?$"

urlpatterns = [
    path(".well-known/apple-app-site-association", app_links.show_apple_association),
    path(".well-known/assetlinks.json", app_links.show_android_association),
    path("t", menus.redirect_to_typed_code),
    # People type this address from the card, in either case and with or without a final slash.
    re_path(r"^[tT]/(?P<code>[^/]+)/?$", menus.show_table_menu),
    path("venues/<id:venue_id>/menu", menus.show_venue_menu),
    *(
        path(f"{value}s/<id:target_id>", shared_links.show_target_page, {"target_type": value})
        for value in TargetType.values
    ),
    re_path(APP_PATH_PATTERN, shared_links.show_app_page),
]
