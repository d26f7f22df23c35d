import {
  act,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {renderWithProviders} from '../../test/renderWithProviders';
import {getAnnouncements} from '../../test/screenReader';
import {Banner} from './Banner';
import {Field} from './form/Field';
import {OfflineBanner} from './OfflineBanner';
import {QuantityStepper} from './QuantityStepper';
import {ReorderableList} from './ReorderableList';
import {useAnnouncement} from './useAnnouncement';

async function renderMessages([firstMessage, ...nextMessages], options) {
  const {rerender} = await renderHook(
    ({message}) => useAnnouncement(message, options),
    {initialProps: {message: firstMessage}},
  );
  for (const message of nextMessages) {
    await rerender({message});
  }
}

test('each change of the message is announced once', async () => {
  await renderMessages(['one', 'one', 'two', undefined, 'two']);

  expect(getAnnouncements()).toEqual(['one', 'two', 'two']);
});

test('skipsFirst omits the initial message', async () => {
  await renderMessages(['one', 'two'], {skipsFirst: true});

  expect(getAnnouncements()).toEqual(['two']);
});

test('a covered screen announces nothing', async () => {
  const {navigation, setOnline} = await renderWithProviders(<OfflineBanner />);
  await act(() => navigation.navigate('NotFound'));

  await act(() => setOnline(false));

  expect(getAnnouncements()).toEqual([]);
});

test('going offline is announced', async () => {
  const {setOnline} = await renderWithProviders(<OfflineBanner />);

  await act(() => setOnline(false));

  expect(getAnnouncements()).toEqual([expect.stringContaining('offline')]);
});

test('a field error is announced with the label of its field', async () => {
  await renderWithProviders(<Field label="Name" error="Required" />);

  expect(getAnnouncements()).toEqual(['Name: Required']);
});

test('only warning banners are announced', async () => {
  await renderWithProviders(
    <>
      <Banner message="A hint" />
      <Banner tone="warning" message="Not saved" />
    </>,
  );

  expect(getAnnouncements()).toEqual(['Not saved']);
});

test('a stepper announces its new value', async () => {
  await renderWithProviders(
    <QuantityStepper name="Tea" value={1} onChange={jest.fn()} />,
  );

  await userEvent.press(screen.getByRole('button', {name: 'Add Tea'}));

  expect(getAnnouncements()).toEqual(['Tea: 2']);
});

test('a moved item announces its new position', async () => {
  await renderWithProviders(
    <ReorderableList
      items={['Tea', 'Cake']}
      getKey={String}
      getLabel={String}
      onReorder={jest.fn()}
    />,
  );

  await userEvent.press(screen.getByRole('button', {name: 'Move Tea down'}));

  expect(getAnnouncements()).toEqual(['Moved to position 2 of 2']);
});
