import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {handle} from '../../dev/inMemoryServer/handlers';
import {startTestServices} from '../../test/testServices';
import {queryClient} from '../services/queryClient';
import {store} from '../store/store';
import {useMemberCredential} from './memberCredential';

const CREDENTIAL = {member_number: '1234567', secret: 'JBSWY3DPEHPK3PXP'};

afterEach(() => jest.restoreAllMocks());

test('an unreadable passport secret is fetched again', async () => {
  const {platform} = await startTestServices({
    isMember: true,
    handlers: [handle('get', '/api/v1/passport/credential', () => CREDENTIAL)],
  });
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(platform.keychain, 'getItem')
    .mockRejectedValue(new Error('Key permanently invalidated'));

  const {result} = await renderHook(useMemberCredential, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    ),
  });

  await waitFor(() => expect(result.current.data).toEqual(CREDENTIAL));
});
