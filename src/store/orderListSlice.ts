import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const MAX_ORDER_QUANTITY = 99;
const LIST_LIFETIME_MS = 12 * 60 * 60 * 1000;

export interface OrderLine {
  /** The ID of a size or a combo. */
  id: string;
  /** Displayed only if the size or combo has left the menu. */
  name: string;
  quantity: number;
  /** The price that the diner last saw. The total always uses the menu's. */
  seenPriceKurus: number;
}

interface OrderList {
  updatedAt: number;
  lines: OrderLine[];
}

interface OrderListState {
  listsByVenueId: Partial<Record<string, OrderList>>;
}

interface LinesPayload {
  venueId: string;
  lines: OrderLine[];
}

type TimedAction<Payload> = PayloadAction<Payload & {time: number}>;

const NO_LINES: OrderLine[] = [];

function addTime<Payload extends object>(payload: Payload) {
  return {payload: {...payload, time: Date.now()}};
}

const initialState: OrderListState = {listsByVenueId: {}};

export const orderListSlice = createSlice({
  name: 'orderList',
  initialState,
  reducers: {
    /** Adds each line's `quantity`, which may be negative, to the venue's list. */
    changeOrderQuantities: {
      prepare: addTime<LinesPayload>,
      reducer(state, {payload}: TimedAction<LinesPayload>) {
        const lines = state.listsByVenueId[payload.venueId]?.lines ?? [];
        for (const change of payload.lines) {
          const line = lines.find(({id}) => id === change.id);
          if (line) {
            line.quantity = Math.min(
              line.quantity + change.quantity,
              MAX_ORDER_QUANTITY,
            );
          } else {
            lines.push({...change});
          }
        }
        state.listsByVenueId[payload.venueId] = {
          updatedAt: payload.time,
          lines: lines.filter(line => line.quantity > 0),
        };
      },
    },
    replaceOrderLines: {
      prepare: addTime<LinesPayload>,
      reducer(state, {payload}: TimedAction<LinesPayload>) {
        state.listsByVenueId[payload.venueId] = {
          updatedAt: payload.time,
          lines: payload.lines,
        };
      },
    },
    /** A list belongs to one visit, so the next visit starts with an empty one. */
    removeExpiredOrderLists: {
      prepare: () => addTime({}),
      reducer(state, {payload}: TimedAction<object>) {
        for (const [venueId, list] of Object.entries(state.listsByVenueId)) {
          if (list && payload.time - list.updatedAt > LIST_LIFETIME_MS) {
            delete state.listsByVenueId[venueId];
          }
        }
      },
    },
  },
  selectors: {
    selectOrderLines: (state, venueId: string) =>
      state.listsByVenueId[venueId]?.lines ?? NO_LINES,
  },
});

export const {
  changeOrderQuantities,
  replaceOrderLines,
  removeExpiredOrderLists,
} = orderListSlice.actions;
export const {selectOrderLines} = orderListSlice.selectors;
