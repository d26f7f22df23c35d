import {addCalendarDays, getCityDate} from '../../src/utils/cityTime';
import {DEMO_CAFE_ID} from './loyalty';
import type {TestServer} from './TestServer';

/** The demo café's owner publishes a campaign that starts now. */
export async function publishDemoCampaign(
  server: TestServer,
  title: string,
): Promise<void> {
  const ownerApi = await server.signIn('owner');
  await ownerApi.post(`/businesses/${DEMO_CAFE_ID}/campaigns`, {
    title,
    body: 'Saat 17.00’den sonra ikinci fincan bizden.',
    photo_id: null,
    starts_at: null,
    last_day: addCalendarDays(getCityDate(new Date(), 'Europe/Istanbul'), 7),
  });
}
