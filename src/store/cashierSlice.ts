import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface CashierState {
  /** The stamp program that this phone last used at each business. */
  programIdByBusinessId: Record<string, string>;
}

const initialState: CashierState = {programIdByBusinessId: {}};

export const cashierSlice = createSlice({
  name: 'cashier',
  initialState,
  reducers: {
    selectProgram: (
      state,
      {payload}: PayloadAction<{businessId: string; programId: string}>,
    ) => {
      state.programIdByBusinessId[payload.businessId] = payload.programId;
    },
  },
});

export const {selectProgram} = cashierSlice.actions;
