import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {renderWithProviders} from '../../test/renderWithProviders';
import {getFocusedElement} from '../../test/screenReader';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {useConfirm} from './ConfirmDialog';

function DeleteButton({onAnswer}) {
  const confirm = useConfirm();
  return (
    <Button
      label="Delete"
      onPress={() =>
        confirm({title: 'Delete it?', confirmLabel: 'Yes'}).then(onAnswer)
      }
    />
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

async function openDialog(onAnswer = jest.fn()) {
  await renderWithProviders(<DeleteButton onAnswer={onAnswer} />);
  await pressButton('Delete');
}

async function openSheet(onClose = jest.fn()) {
  await renderWithProviders(
    <BottomSheet isVisible title="Options" onClose={onClose} />,
  );
}

/** Fires `eventName` on the one native view that has the prop `handlerName`. */
function fireNativeEvent(eventName, handlerName) {
  const [view] = screen.container.queryAll(({props}) => props[handlerName]);
  return fireEvent(view, eventName);
}

afterEach(() => jest.restoreAllMocks());

test('a sheet focuses its title when it is shown', async () => {
  await openSheet();

  await fireNativeEvent('show', 'onShow');

  expect(getFocusedElement().props.children).toBe('Options');
});

test('the escape gesture closes a sheet', async () => {
  const onClose = jest.fn();
  await openSheet(onClose);

  await fireNativeEvent('accessibilityEscape', 'onAccessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog on Android focuses its title when it is shown', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await openDialog();

  await fireNativeEvent('show', 'onShow');

  expect(getFocusedElement().props.children).toBe('Delete it?');
});

test('the escape gesture cancels a dialog', async () => {
  const onAnswer = jest.fn();
  await openDialog(onAnswer);

  await fireNativeEvent('accessibilityEscape', 'onAccessibilityEscape');

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a dialog on iOS returns the focus to the button that opened it', async () => {
  await openDialog();

  await pressButton('Cancel');

  expect(getFocusedElement().props.accessibilityLabel).toBe('Delete');
});
