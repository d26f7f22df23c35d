"""Web pages for account rights that must work without the app."""

from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_http_methods

from apps.accounts.models import User
from apps.accounts.serializers import EmailSerializer, VerifyCodeSerializer
from apps.accounts.sign_in_codes import consume_sign_in_code, send_sign_in_code
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.common.requests import get_client_address
from apps.common.web_pages import get_page_language, render_web_page
from apps.notifications.unsubscribe import find_subscription, unsubscribe_user
from apps.privacy.deletion import delete_account
from apps.privacy.texts import DELETION_ERRORS, TEXTS, TOPIC_NAMES

PAGE_METHODS = ["GET", "HEAD", "POST"]


@require_http_methods(PAGE_METHODS)
def show_deletion_page(request: HttpRequest) -> HttpResponse:
    """Ask for the address, then for the code emailed to it, then delete the account."""
    if request.method != "POST":
        return _render_deletion_form(request, step="email")
    step = "code" if "code" in request.POST else "email"
    serializer = (VerifyCodeSerializer if step == "code" else EmailSerializer)(data=request.POST)
    if not serializer.is_valid():
        return _render_deletion_form(request, step, DELETION_ERRORS[f"{step}_invalid"])
    email = serializer.validated_data["email"]
    try:
        if step == "email":
            send_sign_in_code(
                email=email,
                language=get_page_language(request),
                client_address=get_client_address(request),
            )
            return _render_deletion_form(request, step="code")
        consume_sign_in_code(**serializer.validated_data)
        if user := User.objects.filter(email=email).first():
            delete_account(user=user)
    except ApiError as error:
        retry_step = "code" if error.code == "code_incorrect" else "email"
        return _render_deletion_form(
            request, retry_step, DELETION_ERRORS[error.code].format(**error.params)
        )
    return _render_message(request, "deleted" if user else "no_account")


@require_http_methods(PAGE_METHODS)
def show_unsubscribe_page(request: HttpRequest, token: str) -> HttpResponse:
    """Only POST unsubscribes (RFC 8058), because mail scanners follow links."""
    subscription = find_subscription(token)
    if subscription is None:
        return _render_message(request, "invalid_link", status=404)
    user, topic = subscription
    if request.method == "POST":
        unsubscribe_user(user=user, topic=topic)
        return _render_message(request, "unsubscribed")
    texts = {**TEXTS, "topic": TOPIC_NAMES[topic]}
    return render_web_page(request, "privacy/unsubscribe.html", texts, {})


def _render_deletion_form(
    request: HttpRequest, step: str, error: LocalizedText | None = None
) -> HttpResponse:
    texts = {**TEXTS, "error": error} if error else TEXTS
    context = {"step": step, "email": request.POST.get("email", "")}
    status = 400 if error else 200
    return render_web_page(request, "privacy/deletion.html", texts, context, status=status)


def _render_message(request: HttpRequest, text_name: str, status: int = 200) -> HttpResponse:
    texts = {part: TEXTS[f"{text_name}_{part}"] for part in ("title", "message")}
    return render_web_page(request, "privacy/message.html", texts, {}, status=status)
