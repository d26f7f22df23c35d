import type {EventSummary} from '../../api/events';
import {type AgendaRow, buildAgenda} from './agenda';

const RANGE = {start_date: '2027-08-13', end_date: '2027-08-19'};

function buildEvent(id: string, firstDay: number, lastDay = firstDay) {
  return {
    id,
    first_day: `2027-08-${firstDay}`,
    last_day: `2027-08-${lastDay}`,
  } as EventSummary;
}

/** Returns each heading as its day of the month and each event as its ID. */
function listLabels(rows: AgendaRow[]) {
  return rows.map(({day, event}) => event?.id ?? Number(day.slice(-2)));
}

test('an event is listed on every day that it overlaps', () => {
  const rows = buildAgenda([buildEvent('fair', 14, 16)], RANGE, false);

  expect(listLabels(rows)).toEqual([14, 'fair', 15, 'fair', 16, 'fair']);
});

test('an event that starts on a day precedes one that continues', () => {
  const events = [buildEvent('fair', 10, 13), buildEvent('jazz', 13)];

  expect(listLabels(buildAgenda(events, RANGE, false))).toEqual([
    13,
    'jazz',
    'fair',
  ]);
});

test('days after the last loaded start wait for the next page', () => {
  const events = [buildEvent('fair', 10, 30), buildEvent('jazz', 14)];

  expect(listLabels(buildAgenda(events, RANGE, true))).toEqual([
    13,
    'fair',
    14,
    'jazz',
    'fair',
  ]);
});

test('only the first row of an event is not marked as repeated', () => {
  const rows = buildAgenda([buildEvent('fair', 10, 14)], RANGE, false);

  expect(rows.filter(row => row.event).map(row => row.isRepeated)).toEqual([
    false,
    true,
  ]);
});
