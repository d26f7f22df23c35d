from django.conf import settings
from django.urls import path
from django.views.static import serve

from config import urls as production_urls
from dev.views import MailboxView, SessionView

urlpatterns = [
    path("dev/mailbox", MailboxView.as_view()),
    path("dev/sessions", SessionView.as_view()),
    path("media/<path:path>", serve, {"document_root": settings.MEDIA_ROOT}),
    *production_urls.urlpatterns,
]

handler500 = production_urls.handler500
