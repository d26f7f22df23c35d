from datetime import date

import pytest

from apps.common.date_formats import format_date
from apps.common.localization import LocalizedText


@pytest.mark.time_machine("2027-05-10T12:00:00+03:00")
def test_date_in_the_current_year_has_no_year():
    assert format_date(date(2027, 5, 17)) == LocalizedText(tr="17 Mayıs", en="17 May")


@pytest.mark.time_machine("2027-05-10T12:00:00+03:00")
def test_date_in_another_year_has_its_year():
    assert format_date(date(2028, 12, 1)) == LocalizedText(tr="1 Aralık 2028", en="1 December 2028")


@pytest.mark.time_machine("2027-12-31T21:30:00+00:00")
def test_current_year_is_in_the_city_time_zone():
    assert format_date(date(2028, 1, 2)).en == "2 January"
