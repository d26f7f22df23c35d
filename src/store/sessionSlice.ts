import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

interface SessionState {
  /** `null` for a guest. */
  accountId: string | null;
  /** The server ended the session; the member did not sign out. */
  isExpired: boolean;
}

const initialState: SessionState = {accountId: null, isExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const {setSession} = sessionSlice.actions;

export function useAccountId(): string | null {
  return useSelector(
    (state: {session: SessionState}) => state.session.accountId,
  );
}

export function useIsMember(): boolean {
  return useAccountId() !== null;
}
