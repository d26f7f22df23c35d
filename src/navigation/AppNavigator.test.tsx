import {act, render, screen, userEvent} from '@testing-library/react-native';

import {startTestServices} from '../../test/testServices';
import {AppNavigator} from './AppNavigator';
import {AppProviders} from './AppProviders';

async function launchWithUrl(
  initialUrl: string,
  {isOnboardingComplete = true} = {},
) {
  const {platform} = await startTestServices({
    preferences: {isOnboardingComplete},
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

  expect(await screen.findByRole('tab', {name: 'Passport'})).toBeOnTheScreen();
});

test('a link received while running opens its screen', async () => {
  const {links} = await launchWithUrl('damga://settings');
  await findHeading('Settings');
  const [receiveUrl] = jest.mocked(links.subscribeToUrls).mock.lastCall!;

  await act(() => receiveUrl('damga://profile'));

  expect(await findHeading('Profile')).toBeOnTheScreen();
});
