from urllib.parse import urlsplit

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from apps.common.localization import LocalizedText
from apps.mail.content import EmailContent
from apps.mail.models import OutgoingEmail

UNSUBSCRIBE_LABEL = LocalizedText(tr="Bu e-postaları almak istemiyorum", en="Unsubscribe")


def build_message(email: OutgoingEmail) -> EmailMultiAlternatives:
    content = EmailContent(**email.content)
    context = {
        "content": content,
        "city_name": settings.CITY_NAME,
        "unsubscribe_label": UNSUBSCRIBE_LABEL.get_text(content.language),
    }
    # The Message-ID is stable, so a mailbox can drop the copy that a repeated send creates.
    headers = {"Message-ID": f"<{email.id}@{urlsplit(settings.PUBLIC_BASE_URL).hostname}>"}
    if content.unsubscribe_url:
        headers["List-Unsubscribe"] = f"<{content.unsubscribe_url}>"
        headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message = EmailMultiAlternatives(
        subject=" ".join(content.subject.split()),
        body=render_to_string("mail/message.txt", context),
        to=[email.recipient],
        headers=headers,
    )
    message.attach_alternative(render_to_string("mail/message.html", context), "text/html")
    return message
