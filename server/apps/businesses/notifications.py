"""What a business's team is told, in both languages."""

from apps.businesses.models import Business, BusinessStatus, Role
from apps.businesses.selectors import get_team_user_ids
from apps.common.localization import LocalizedText
from apps.notifications.content import NotificationContent
from apps.notifications.services import notify_users

INVITATIONS_LINK = "/profile"

ROLE_LABELS: dict[str, LocalizedText] = {
    Role.OWNER: LocalizedText(tr="işletme sahibi", en="an owner"),
    Role.STAFF: LocalizedText(tr="çalışan", en="staff"),
    Role.CASHIER: LocalizedText(tr="kasiyer", en="a cashier"),
}

STATUS_TEXTS: dict[str, tuple[LocalizedText, LocalizedText]] = {
    BusinessStatus.APPROVED: (
        LocalizedText(tr="{name} yayında", en="{name} is live"),
        LocalizedText(
            tr="İşletmen artık haritada, aramada ve şehir akışında görünüyor.",
            en="Your business now shows on the map, in search and in the city feed.",
        ),
    ),
    BusinessStatus.REJECTED: (
        LocalizedText(tr="{name} başvurusu onaylanmadı", en="{name} was not approved"),
        LocalizedText(
            tr="Bilgileri düzeltip yeniden gönderebilirsin. Editörün notu: {reason}",
            en="You can correct the details and submit again. The editor's note: {reason}",
        ),
    ),
    BusinessStatus.SUSPENDED: (
        LocalizedText(tr="{name} yayından kaldırıldı", en="{name} is suspended"),
        LocalizedText(
            tr="İşletmen şu anda listelenmiyor, hiçbir şey silinmedi. Editörün notu: {reason}",
            en="Your business is not listed now; nothing was deleted. The editor's note: {reason}",
        ),
    ),
}


def notify_owners(
    business: Business, *, kind: str, title: LocalizedText, body: LocalizedText, subpath: str = ""
) -> None:
    """Send a service notification that opens `subpath` of the business's console."""
    notify_users(
        user_ids=get_team_user_ids(business.id, Role.OWNER),
        content=NotificationContent(
            kind=kind, title=title, body=body, link=f"/console/{business.id}{subpath}"
        ),
    )


def notify_status_changed(business: Business) -> None:
    title, body = STATUS_TEXTS[business.status]
    notify_owners(
        business,
        kind=f"business_{business.status}",
        title=title.format(name=business.name),
        body=body.format(reason=business.status_reason),
    )


def build_invitation_content(business: Business, role: str) -> NotificationContent:
    return NotificationContent(
        kind="team_invitation",
        title=LocalizedText(
            tr="{name} seni ekibine davet ediyor", en="{name} invites you to its team"
        ).format(name=business.name),
        body=LocalizedText(
            tr="Ekibe {role} olarak katılmak için Damga'ya bu e-posta adresiyle giriş yap ve "
            "daveti kabul et.",
            en="To join as {role}, sign in to Damga with this email address and accept the "
            "invitation.",
        ).format(role=ROLE_LABELS[role]),
        link=INVITATIONS_LINK,
    )


def notify_role_changed(business: Business, *, user_id: str, role: str) -> None:
    content = NotificationContent(
        kind="team_role_changed",
        title=LocalizedText(
            tr="{name} ekibindeki rolün değişti", en="Your role at {name} changed"
        ).format(name=business.name),
        body=LocalizedText(tr="Yeni rolün: {role}.", en="You are now {role}.").format(
            role=ROLE_LABELS[role]
        ),
        link=f"/console/{business.id}",
    )
    notify_users(user_ids=[user_id], content=content)


def notify_member_removed(business: Business, *, user_id: str) -> None:
    content = NotificationContent(
        kind="team_member_removed",
        title=LocalizedText(
            tr="{name} ekibinden çıkarıldın", en="You were removed from the team of {name}"
        ).format(name=business.name),
        body=LocalizedText(
            tr="İşletme paneline artık erişemezsin. Hesabın ve pasaportun olduğu gibi duruyor.",
            en="You can no longer open its console. Your account and passport are unchanged.",
        ),
        link="/profile",
    )
    notify_users(user_ids=[user_id], content=content)
