import {act, render, screen, userEvent} from '@testing-library/react-native';

import {venue} from '../../dev/inMemoryServer/fixtures';
import {handle} from '../../dev/inMemoryServer/handlers';
import {startTestServices} from '../../test/testServices';
import {AppNavigator} from './AppNavigator';
import {AppProviders} from './AppProviders';

const venueHandler = handle(
  'get',
  '/api/v1/venues/{venue_id}',
  ({pathParameters: {venue_id: id}}) => ({...venue, id, name: `Venue ${id}`}),
);

async function launchWithUrl(
  initialUrl: string,
  {isOnboardingComplete = true} = {},
) {
  const {platform} = await startTestServices({
    preferences: {isOnboardingComplete},
    handlers: [venueHandler],
  });
  jest.mocked(platform.links.getInitialUrl).mockResolvedValue(initialUrl);
  await render(
    <AppProviders platformServices={platform}>
      <AppNavigator />
    </AppProviders>,
  );
  return platform;
}

const findHeading = (name: string) => screen.findByRole('heading', {name});

test.each(['damga://settings', 'https://damga.test/settings'])(
  'a cold start from %s opens the screen before onboarding',
  async url => {
    await launchWithUrl(url, {isOnboardingComplete: false});

    expect(await findHeading('Settings')).toBeOnTheScreen();
  },
);

test('Back from a linked screen leads to the tabs', async () => {
  await launchWithUrl('damga://settings');

  await userEvent.press(await screen.findByRole('button', {name: 'Back'}));

  expect(
    await screen.findByRole('button', {name: 'Passport'}),
  ).toBeOnTheScreen();
});

test('a link received while running opens its screen', async () => {
  const {links} = await launchWithUrl('damga://settings');
  await findHeading('Settings');
  const [receiveUrl] = jest.mocked(links.subscribeToUrls).mock.lastCall!;

  await act(() => receiveUrl('damga://profile'));

  expect(await findHeading('Profile')).toBeOnTheScreen();
});

async function openLinkOverVenueA(url: string) {
  const {links} = await launchWithUrl('damga://venues/A');
  await findHeading('Venue A');
  const [receiveUrl] = jest.mocked(links.subscribeToUrls).mock.lastCall!;
  await act(() => receiveUrl(url));
}

test('a link to another venue opens a new screen above the current venue', async () => {
  await openLinkOverVenueA('damga://venues/B');
  await findHeading('Venue B');

  await userEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await findHeading('Venue A')).toBeOnTheScreen();
});

test('a link to the current venue adds no screen', async () => {
  await openLinkOverVenueA('damga://venues/A');

  await userEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(
    await screen.findByRole('button', {name: 'Passport'}),
  ).toBeOnTheScreen();
});
