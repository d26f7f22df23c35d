import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {ThemeProvider} from '../../theme/ThemeProvider';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const pickedDate = new Date(2027, 4, 17);

async function renderPicker(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  await render(
    <ThemeProvider scheme="light">
      <DatePicker
        mode="date"
        value={new Date()}
        confirmLabel="Done"
        cancelLabel="Cancel"
        {...callbacks}
      />
    </ThemeProvider>,
  );
  return callbacks;
}

test('the Android dialog confirms its date', async () => {
  const {onConfirm} = await renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, pickedDate);

  expect(onConfirm).toHaveBeenCalledWith(pickedDate);
});

test('a dismissed Android dialog cancels', async () => {
  const {onCancel} = await renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the iOS sheet confirms the last selection on Done', async () => {
  const {onConfirm} = await renderPicker('ios');
  await act(() =>
    DateTimePicker.mock.lastCall[0].onValueChange({}, pickedDate),
  );

  await fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
});
