import {screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../test/renderWithProviders';
import {addCalendarDays, getCityDate} from '../utils/cityTime';
import {CampaignBadge} from './CampaignBadge';

test('a scheduled campaign shows its start on the city calendar', async () => {
  const campaign = {starts_at: '2099-05-16T21:00:00Z', last_day: '2099-05-30'};

  await renderWithProviders(<CampaignBadge campaign={campaign} />);

  expect(await screen.findByText('Starts 17 May')).toBeOnTheScreen();
});

test.each([
  [-1, 'Ended'],
  [0, 'Last day today'],
  [1, 'Last day tomorrow'],
])(
  'a last day %i days from today reads "%s"',
  async (dayCount, expectedText) => {
    const today = getCityDate(new Date(), 'Europe/Istanbul');
    const campaign = {
      starts_at: '2020-01-01T00:00:00Z',
      last_day: addCalendarDays(today, dayCount),
    };

    await renderWithProviders(<CampaignBadge campaign={campaign} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
