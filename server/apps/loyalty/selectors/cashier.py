from datetime import timedelta

from django.db.models import Count, Q, QuerySet

from apps.accounts.selectors import abbreviate_name
from apps.businesses.models import Business, Role
from apps.businesses.selectors import build_venue_reference
from apps.common.city_time import get_city_today, get_day_start
from apps.loyalty.models import StampEvent, StampEventKind
from apps.loyalty.schemas import BusinessHistoryEntry, CashierSession, CashierTotals
from apps.loyalty.selectors.programs import build_cashier_program, get_running_programs

CASHIER_TOTALS_DAY_COUNT = 30


def get_effective_stamps(business: Business) -> QuerySet[StampEvent]:
    """Return the stamps that were not undone. Each one is a visit."""
    return StampEvent.objects.filter(business=business, kind=StampEventKind.STAMP, is_undone=False)


def get_cashier_session(*, business: Business, role: str) -> CashierSession:
    today_stamps = get_effective_stamps(business).filter(
        created_at__gte=get_day_start(get_city_today())
    )
    return {
        "venue": build_venue_reference(business),
        "is_listed": business.is_listed,
        "can_manage_programs": role != Role.CASHIER,
        "programs": [build_cashier_program(program) for program in get_running_programs(business)],
        "today_stamp_count": today_stamps.count(),
    }


def get_business_history(*, business: Business, staff_id: str | None) -> QuerySet[StampEvent]:
    events = StampEvent.objects.filter(business=business)
    if staff_id:
        events = events.filter(staff_id=staff_id)
    return events.select_related("card__program", "user", "staff")


def build_business_history_entry(event: StampEvent) -> BusinessHistoryEntry:
    return {
        "id": event.id,
        "kind": StampEventKind(event.kind),
        "is_undone": event.is_undone,
        "created_at": event.created_at,
        "program_name": event.card.program.name,
        "member_name": abbreviate_name(event.user.display_name) if event.user else "",
        "staff_name": event.staff.display_name if event.staff else "",
    }


def get_cashier_totals(business: Business) -> CashierTotals:
    period_start = get_day_start(get_city_today()) - timedelta(days=CASHIER_TOTALS_DAY_COUNT - 1)
    rows = (
        StampEvent.objects.filter(business=business, created_at__gte=period_start)
        .exclude(staff=None)
        .values("staff_id", "staff__display_name")
        .annotate(
            stamp_count=Count("id", filter=Q(kind=StampEventKind.STAMP, is_undone=False)),
            undo_count=Count("id", filter=Q(kind=StampEventKind.UNDO)),
        )
        .order_by("-stamp_count", "staff_id")
    )
    return {
        "day_count": CASHIER_TOTALS_DAY_COUNT,
        "cashiers": [
            {
                "staff_id": row["staff_id"],
                "staff_name": row["staff__display_name"],
                "stamp_count": row["stamp_count"],
                "undo_count": row["undo_count"],
            }
            for row in rows
        ],
    }
