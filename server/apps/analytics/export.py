from apps.analytics.selectors import get_report_card
from apps.businesses.models import Business
from apps.common.localization import Language
from apps.spreadsheets.writer import write_csv

# The tap columns are in the order of `TapMetric`.
HEADERS: dict[str, tuple[str, ...]] = {
    Language.TURKISH: (
        "Tarih",
        "Sayfa ziyareti",
        "Menü ziyareti",
        "Yol tarifi",
        "Telefon",
        "Soru",
        "Damga",
        "Verilen ödül",
        "Yeni takipçi",
    ),
    Language.ENGLISH: (
        "Date",
        "Page views",
        "Menu opens",
        "Directions",
        "Calls",
        "Questions",
        "Stamps",
        "Rewards given",
        "New followers",
    ),
}


def render_report_card_csv(*, business_id: str, day_count: int, language: str) -> bytes:
    """Return one row per day, oldest first."""
    report = get_report_card(Business.objects.get(id=business_id), day_count)
    series = [
        *report["taps"],
        report["stamps"],
        report["collected_rewards"],
        report["new_followers"],
    ]
    rows = zip(
        [day.isoformat() for day in report["dates"]],
        *(counts["daily_counts"] for counts in series),
        strict=True,
    )
    return write_csv([HEADERS[language], *rows])
