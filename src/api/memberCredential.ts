import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getPlatformServices} from '../services/platformServices';
import {readKeychainValue} from '../services/readKeychainValue';
import {useAccountId} from '../store/sessionSlice';
import {api, type Schemas} from './client';

export type MemberCredential = Schemas['MemberCredentialDetail'];

interface StoredCredential {
  accountId: string | null;
  credential: MemberCredential;
}

const KEYCHAIN_KEY = 'memberCredential';

async function loadCredential(
  accountId: string | null,
  signal: AbortSignal,
): Promise<MemberCredential> {
  const {keychain} = getPlatformServices();
  const stored = await readKeychainValue<StoredCredential>(KEYCHAIN_KEY);
  if (stored?.accountId === accountId) {
    return stored.credential;
  }
  const credential = await api.get('/api/v1/passport/credential', {signal});
  const nextStored: StoredCredential = {accountId, credential};
  await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(nextStored));
  return credential;
}

/** The secret is fetched once and kept in the keychain, never in the stored query cache. */
export function useMemberCredential(): UseQueryResult<MemberCredential> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: ['memberCredential', accountId],
    queryFn: ({signal}) => loadCredential(accountId, signal),
    enabled: accountId !== null,
    staleTime: Infinity,
    meta: {persistence: 'never'},
  });
}

export function removeMemberCredential(): Promise<void> {
  return getPlatformServices().keychain.removeItem(KEYCHAIN_KEY);
}
