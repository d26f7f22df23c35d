"""The home screens of the two consoles, which read across the other apps."""

from apps.analytics.selectors import get_customer_activity, get_today_tap_counts
from apps.billing.models import UpgradeRequest, UpgradeStatus
from apps.billing.selectors import count_plan_days_left
from apps.businesses.models import Business, BusinessStatus
from apps.businesses.plans import get_plan_limits
from apps.common.city_time import get_city_today, get_day_start
from apps.console.schemas import AdminSummary, ConsoleSummary, SetupChecklist, TodayFigures
from apps.menus.models import MenuItem, TableCode
from apps.reviews.selectors import get_queued_reviews, get_unanswered_reviews
from apps.stories.selectors import get_reported_stories


def get_console_summary(business: Business) -> ConsoleSummary:
    return {
        "checklist": _get_checklist(business),
        "today": _get_today_figures(business),
        "unanswered_review_count": get_unanswered_reviews(business).count(),
        "plan_days_left": count_plan_days_left(business),
        "campaign_limit": get_plan_limits(business).active_campaigns,
    }


def get_admin_summary() -> AdminSummary:
    pending_businesses = Business.objects.filter(status=BusinessStatus.PENDING)
    pending_upgrades = UpgradeRequest.objects.filter(status=UpgradeStatus.PENDING)
    return {
        "pending_business_count": pending_businesses.count(),
        "pending_upgrade_count": pending_upgrades.count(),
        "pending_report_count": get_queued_reviews().count() + get_reported_stories().count(),
    }


def _get_checklist(business: Business) -> SetupChecklist:
    return {
        "has_photos": business.cover_id is not None,
        "has_hours": bool(business.opening_hours["weekly"]),
        "has_menu": MenuItem.objects.filter(business=business).exists(),
        "has_table_codes": TableCode.objects.filter(business=business).exists(),
        "has_stamp_program": business.stamp_programs.exists(),
        "has_campaign": business.campaigns.exists(),
        "has_team": business.memberships.count() > 1 or business.invitations.exists(),
    }


def _get_today_figures(business: Business) -> TodayFigures:
    day_start = get_day_start(get_city_today())
    stamps, vouchers, follows = get_customer_activity(business)
    return {
        "stamp_count": stamps.filter(created_at__gte=day_start).count(),
        "collected_reward_count": vouchers.filter(collected_at__gte=day_start).count(),
        "new_follower_count": follows.filter(created_at__gte=day_start).count(),
        "tap_counts": get_today_tap_counts(business),
    }
