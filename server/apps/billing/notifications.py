"""What owners are told about their plan."""

from datetime import date

from apps.businesses.models import Business, Plan
from apps.businesses.notifications import notify_owners
from apps.businesses.plans import FREE_PLAN_LIMITS
from apps.common.date_formats import format_date
from apps.common.localization import LocalizedText

PLAN_SUBPATH = "/plan"

PLAN_NAMES: dict[str, LocalizedText] = {
    Plan.TRIAL: LocalizedText(tr="deneme süren", en="your trial"),
    Plan.PAID: LocalizedText(tr="Pro aboneliğin", en="your Pro subscription"),
}


def notify_plan_ending(business: Business, *, plan: Plan, last_day: date) -> None:
    title = LocalizedText(tr="{name}: {plan} bitmek üzere", en="{name}: {plan} ends soon")
    body = LocalizedText(
        tr="Son gün {last_day}. Sonra ücretsiz pakete geçersin: {campaign_limit} aktif kampanya "
        "ve {program_limit} damga programı. Hiçbir şey silinmez.",
        en="The last day is {last_day}. You then move to the free plan, with {campaign_limit} "
        "active campaigns and {program_limit} stamp program. Nothing is deleted.",
    )
    notify_owners(
        business,
        kind="plan_ending",
        title=title.format(name=business.name, plan=PLAN_NAMES[plan]),
        body=body.format(
            last_day=format_date(last_day),
            campaign_limit=FREE_PLAN_LIMITS.active_campaigns,
            program_limit=FREE_PLAN_LIMITS.active_stamp_programs,
        ),
        subpath=PLAN_SUBPATH,
    )


def notify_plan_ended(business: Business, *, paused_program_count: int) -> None:
    title = LocalizedText(tr="{name} ücretsiz pakete geçti", en="{name} is now on the free plan")
    body = LocalizedText(
        tr="Hiçbir şey silinmedi. Yayındaki kampanyaların son gününe kadar sürer, kazanılmış "
        "ödüller geçerli.{paused}",
        en="Nothing was deleted. Published campaigns run to their last day and earned rewards "
        "stay valid.{paused}",
    )
    paused_text = LocalizedText(
        tr=" Duraklatılan damga programı: {count}.", en=" Stamp programs paused: {count}."
    ).format(count=paused_program_count)
    notify_owners(
        business,
        kind="plan_ended",
        title=title.format(name=business.name),
        body=body.format(paused=paused_text if paused_program_count else ""),
        subpath=PLAN_SUBPATH,
    )


def notify_payment_recorded(business: Business, *, paid_until: date) -> None:
    title = LocalizedText(tr="{name} artık Pro pakette", en="{name} is on the Pro plan")
    body = LocalizedText(
        tr="Ödemen kaydedildi. Aboneliğin {paid_until} tarihine kadar geçerli.",
        en="Your payment is recorded. The subscription runs until {paid_until}.",
    )
    notify_owners(
        business,
        kind="plan_upgraded",
        title=title.format(name=business.name),
        body=body.format(paid_until=format_date(paid_until)),
        subpath=PLAN_SUBPATH,
    )


def notify_upgrade_declined(business: Business, *, reason: str) -> None:
    title = LocalizedText(
        tr="{name} için Pro talebi onaylanmadı", en="The Pro request for {name} was declined"
    )
    body = LocalizedText(tr="Editörün notu: {reason}", en="The editor's note: {reason}")
    notify_owners(
        business,
        kind="plan_upgrade_declined",
        title=title.format(name=business.name),
        body=body.format(reason=reason),
        subpath=PLAN_SUBPATH,
    )
