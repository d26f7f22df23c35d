import {act} from '@testing-library/react-native';

import {renderWithProviders} from '../../test/renderWithProviders';
import {useKeepAwake} from './useKeepAwake';

function AwakeScreen() {
  useKeepAwake();
  return null;
}

async function renderAwakeScreen() {
  const display = {isKeptAwake: false};
  const keepAwake = {
    activate: () => (display.isKeptAwake = true),
    deactivate: () => (display.isKeptAwake = false),
  };
  const {navigation} = await renderWithProviders(<AwakeScreen />, {
    platform: {keepAwake},
  });
  return {display, navigation};
}

test('the display stays on when the next screen needs it too', async () => {
  const {display, navigation} = await renderAwakeScreen();

  await act(() => navigation.navigate('Voucher', {voucherId: 'voucher1'}));

  expect(display.isKeptAwake).toBe(true);
});

test('the display may turn off on any other screen', async () => {
  const {display, navigation} = await renderAwakeScreen();

  await act(() => navigation.navigate('NotFound'));

  expect(display.isKeptAwake).toBe(false);
});
