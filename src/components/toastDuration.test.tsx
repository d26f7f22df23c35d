import {act, renderHook, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../test/fakePlatform';
import {runningScreenReader} from '../../test/screenReader';
import {PlatformProvider} from '../platform/PlatformContext';
import {ToastProvider, useToast} from './Toast';

jest.useFakeTimers();

async function showToastWithAction(platformOverrides) {
  const platform = createFakePlatform(platformOverrides);
  const {result} = await renderHook(useToast, {
    wrapper: ({children}) => (
      <PlatformProvider services={platform}>
        <ToastProvider>{children}</ToastProvider>
      </PlatformProvider>
    ),
  });
  const action = {label: 'Undo', onPress: jest.fn()};
  await act(() => result.current({message: 'Removed', action}));
}

test('a toast with an action is gone after 10 s', async () => {
  await showToastWithAction();

  await act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByText('Undo')).toBeNull();
});

test('with a screen reader, a toast with an action remains after 10 s', async () => {
  await showToastWithAction({screenReader: runningScreenReader});

  await act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
