import {act, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';

import {renderWithProviders} from '../../test/renderWithProviders';
import {BottomSheet} from './BottomSheet';
import {Input} from './Input';

function NoteSheet() {
  const [note, setNote] = useState('');
  return (
    <BottomSheet isVisible title="Note" onClose={jest.fn()}>
      <Input aria-label="Text" value={note} onChangeText={setNote} />
    </BottomSheet>
  );
}

test('a sheet does not cover a screen that opens above its own', async () => {
  const {navigation} = await renderWithProviders(<NoteSheet />);

  await act(() => navigation.navigate('NotFound'));

  // A modal is a window of its own, so it is visible even if its parent is hidden.
  expect(screen.queryByText('Note', {includeHiddenElements: true})).toBeNull();
});

test('a sheet returns with its input when its screen does', async () => {
  const {navigation} = await renderWithProviders(<NoteSheet />);
  await userEvent.type(screen.getByLabelText('Text'), 'Draft');
  await act(() => navigation.navigate('NotFound'));

  await act(() => navigation.goBack());

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Draft');
});
