import type {UnknownAction} from '@reduxjs/toolkit';
import {
  changeOrderQuantities,
  orderListSlice,
  removeExpiredOrderLists,
  selectOrderLines,
} from './orderListSlice';

const HOUR_MS = 60 * 60 * 1000;

function changeLattes(quantity: number, venueId = 'cafe') {
  return changeOrderQuantities({
    venueId,
    lines: [{id: 'latte', name: 'Latte', quantity, seenPriceKurus: 5500}],
  });
}

function getCafeQuantities(...actions: UnknownAction[]): number[] {
  const orderList = actions.reduce(
    orderListSlice.reducer,
    orderListSlice.getInitialState(),
  );
  return selectOrderLines({orderList}, 'cafe').map(line => line.quantity);
}

afterEach(() => jest.useRealTimers());

test('quantities of one size add up', () => {
  expect(getCafeQuantities(changeLattes(1), changeLattes(2))).toEqual([3]);
});

test('a line is removed at quantity 0', () => {
  expect(getCafeQuantities(changeLattes(1), changeLattes(-1))).toEqual([]);
});

test('each venue has its own list', () => {
  expect(getCafeQuantities(changeLattes(1, 'bakery'))).toEqual([]);
});

test.each([
  [11, [1]],
  [13, []],
])('after %i hours the quantities are %j', (hourCount, expected) => {
  jest.useFakeTimers();
  const addition = changeLattes(1);
  jest.advanceTimersByTime(hourCount * HOUR_MS);

  expect(getCafeQuantities(addition, removeExpiredOrderLists())).toEqual(
    expected,
  );
});
