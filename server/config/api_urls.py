"""The routes under /api/v1/."""

from django.urls import include, path

urlpatterns = [
    path("", include("apps.common.urls")),
    path("", include("apps.menus.urls")),
    path("", include("apps.discovery.urls")),
    path("", include("apps.venue_pages.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.uploads.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.audit.urls")),
    path("", include("apps.businesses.urls")),
    path("", include("apps.vouchers.urls")),
    path("", include("apps.loyalty.urls")),
    path("", include("apps.contests.urls")),
    path("", include("apps.meal_helper.urls")),
    path("", include("apps.follows.urls")),
    path("", include("apps.events.urls")),
    path("", include("apps.campaigns.urls")),
    path("", include("apps.stories.urls")),
    path("", include("apps.places.urls")),
    path("", include("apps.guides.urls")),
    path("", include("apps.member_favourites.urls")),
    path("", include("apps.menu_import.urls")),
    path("", include("apps.table_cards.urls")),
    path("", include("apps.billing.urls")),
    path("", include("apps.console.urls")),
    path("", include("apps.operations.urls")),
    path("", include("apps.reviews.urls")),
    path("", include("apps.analytics.urls")),
    path("", include("apps.privacy.urls")),
]
