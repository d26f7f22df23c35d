import {screen, userEvent} from '@testing-library/react-native';

import {renderWithProviders} from '../../test/renderWithProviders';
import {Button} from '../components/Button';
import {usePosition} from './usePosition';

function PositionButton() {
  const {status, requestPosition} = usePosition();
  return <Button label={status} onPress={requestPosition} />;
}

/** The phone's location is off, and the user turns it on when the system offers to. */
async function renderWithLocationOff() {
  const location = {
    getCurrentPosition: async ({canPrompt}) => {
      if (!canPrompt) {
        throw new Error('Location is off.');
      }
      return {lat: 39.77, lng: 30.52};
    },
  };
  await renderWithProviders(<PositionButton />, {platform: {location}});
}

test('an automatic reading does not ask to turn location on', async () => {
  await renderWithLocationOff();

  expect(await screen.findByText('unavailable')).toBeOnTheScreen();
});

test('a requested reading asks to turn location on', async () => {
  await renderWithLocationOff();

  await userEvent.press(await screen.findByText('unavailable'));

  expect(await screen.findByText('ready')).toBeOnTheScreen();
});
