import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

interface SessionState {
  /** `null` for a guest. */
  accountId: string | null;
  /**
   * The server ended the session. The account stays on screen, with its open
   * forms, until the member signs in again or continues as a guest.
   */
  isExpired: boolean;
  /** How many expired sessions were followed by another account or a guest. */
  abandonedSessionCount: number;
}

const initialState: SessionState = {
  accountId: null,
  isExpired: false,
  abandonedSessionCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setAccountId: (state, action: PayloadAction<string | null>) => {
      if (state.isExpired) {
        state.abandonedSessionCount += 1;
      }
      state.accountId = action.payload;
      state.isExpired = false;
    },
    setIsExpired: (state, action: PayloadAction<boolean>) => {
      state.isExpired = action.payload;
    },
  },
});

export const {setAccountId, setIsExpired} = sessionSlice.actions;

/** Returns the account that requests can be sent as. */
export function selectAuthenticatedAccountId({
  session,
}: {
  session: SessionState;
}): string | null {
  return session.isExpired ? null : session.accountId;
}

export function useAccountId(): string | null {
  return useSelector(
    (state: {session: SessionState}) => state.session.accountId,
  );
}

export function useIsMember(): boolean {
  return useAccountId() !== null;
}
