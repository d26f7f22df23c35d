import pytest

from apps.analytics.models import TapStat
from apps.menus.tests.factories import TableCodeFactory


@pytest.fixture
def menu_path(db):
    return f"/t/{TableCodeFactory().code}"


@pytest.mark.parametrize(
    ("user_agents", "expected_count"), [(["Safari", "Safari"], 1), (["Safari", "Chrome"], 2)]
)
def test_each_browser_counts_once_a_day(client, menu_path, user_agents, expected_count):
    for user_agent in user_agents:
        client.get(menu_path, headers={"Sec-Fetch-Mode": "navigate", "User-Agent": user_agent})

    assert TapStat.objects.get(metric="menu_open").count == expected_count


def test_link_preview_is_not_counted(client, menu_path):
    client.get(menu_path, headers={"User-Agent": "WhatsApp/2"})

    assert not TapStat.objects.exists()
