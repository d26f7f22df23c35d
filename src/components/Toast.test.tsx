import {screen, userEvent} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {getAnnouncements} from '../../test/screenReader';
import {renderWithProviders} from '../../test/renderWithProviders';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {useToast} from './Toast';

function RemoveButton({onUndo = jest.fn()}) {
  const showToast = useToast();
  return (
    <Button
      label="Remove"
      onPress={() =>
        showToast({
          message: 'Removed',
          action: {label: 'Undo', onPress: onUndo},
        })
      }
    />
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation(select => select({isVisible}));
}

beforeEach(() => setKeyboardVisible(false));

test('a toast and its action are announced to screen readers', async () => {
  await renderWithProviders(<RemoveButton />);

  await pressButton('Remove');

  expect(getAnnouncements()).toEqual(['Removed, Undo']);
});

test('pressing the action runs it and dismisses the toast', async () => {
  const onUndo = jest.fn();
  await renderWithProviders(<RemoveButton onUndo={onUndo} />);

  await pressButton('Remove');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a toast shows once while a sheet is open', async () => {
  await renderWithProviders(
    <BottomSheet isVisible title="Options" onClose={jest.fn()}>
      <RemoveButton />
    </BottomSheet>,
  );

  await pressButton('Remove');

  expect(screen.getAllByText('Removed')).toHaveLength(1);
});

test('a toast shows at the top while the keyboard is open', async () => {
  setKeyboardVisible(true);
  await renderWithProviders(<RemoveButton />);

  await pressButton('Remove');

  const [toast] = screen.container.queryAll(
    ({props}) => props.role === 'status',
  );
  expect(toast).toHaveStyle({top: 8});
});
