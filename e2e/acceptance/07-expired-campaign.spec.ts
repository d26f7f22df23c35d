import {expect, test} from '../support/fixtures';

// The API refuses a last day in the past, so the campaign is created two days ago.
const CREATE_CAMPAIGNS = `
from datetime import timedelta
import time_machine
from django.utils import timezone
from apps.campaigns.services import create_campaign
from apps.common.city_time import get_city_today
from dev.seed.businesses import get_demo_business, get_demo_owner

today = get_city_today()
with time_machine.travel(timezone.now() - timedelta(days=2)):
    for title, last_day in [("Dün bitti", today - timedelta(days=1)), ("Bugün son gün", today)]:
        create_campaign(
            user=get_demo_owner("usta"), business=get_demo_business("usta"), campaign_id=None,
            title=title, body="", photo_id=None, starts_at=None, last_day=last_day,
        )
`;

test('a campaign whose last day was yesterday is absent from Home', async ({
  openApp,
  server,
}) => {
  server.runCommand('shell', '--command', CREATE_CAMPAIGNS);

  const {page} = await openApp();

  await expect(
    page.getByRole('button', {name: 'Bugün son gün'}),
  ).toBeAttached();
  await expect(page.getByText('Dün bitti')).toHaveCount(0);
});
