"""Dates in words, for notifications, email, web pages and printouts."""

from datetime import date

from apps.common.city_time import get_city_today
from apps.common.localization import LocalizedText

MONTH_NAMES = (
    LocalizedText(tr="Ocak", en="January"),
    LocalizedText(tr="Şubat", en="February"),
    LocalizedText(tr="Mart", en="March"),
    LocalizedText(tr="Nisan", en="April"),
    LocalizedText(tr="Mayıs", en="May"),
    LocalizedText(tr="Haziran", en="June"),
    LocalizedText(tr="Temmuz", en="July"),
    LocalizedText(tr="Ağustos", en="August"),
    LocalizedText(tr="Eylül", en="September"),
    LocalizedText(tr="Ekim", en="October"),
    LocalizedText(tr="Kasım", en="November"),
    LocalizedText(tr="Aralık", en="December"),
)


def format_date(day: date) -> LocalizedText:
    """Return "17 May", followed by the year unless `day` is in the city's current year."""
    if day.year != get_city_today().year:
        return format_date_with_year(day)
    return _format_parts("{day} {month}", day)


def format_date_with_year(day: date) -> LocalizedText:
    return _format_parts("{day} {month} {year}", day)


def _format_parts(template: str, day: date) -> LocalizedText:
    return LocalizedText(tr=template, en=template).format(
        day=day.day, month=MONTH_NAMES[day.month - 1], year=day.year
    )
