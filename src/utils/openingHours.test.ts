import {
  EMPTY_OPENING_HOURS,
  getOpenStatus,
  hasOverlap,
  type OpeningHours,
} from './openingHours';

function buildHours(...weekly: [number, string, string][]): OpeningHours {
  return {
    weekly: weekly.map(([day, open, close]) => ({day, open, close})),
    overrides: [],
  };
}

// 2027-01-11 is a Monday.
function getStatusAt(hours: OpeningHours, cityTime: string) {
  return getOpenStatus(hours, {
    date: cityTime.slice(0, 10),
    time: cityTime.slice(11, 16),
  });
}

describe('getOpenStatus', () => {
  it('is open on a closed day while the previous interval lasts', () => {
    const hours = buildHours([1, '19:00', '04:00']);

    expect(getStatusAt(hours, '2027-01-12T02:00')).toEqual({
      state: 'open',
      nextChange: {dayOffset: 0, day: 2, time: '04:00'},
    });
  });

  it.each([
    ['2027-01-15T01:00', 'closed'],
    ['2027-01-17T01:00', 'open'],
    ['2027-01-18T01:00', 'closed'],
  ])('with weekend night hours, at %s is %s', (cityTime, expectedState) => {
    const hours = buildHours([5, '18:00', '02:00'], [6, '18:00', '02:00']);

    expect(getStatusAt(hours, cityTime).state).toBe(expectedState);
  });

  it('names the next opening between two intervals', () => {
    const hours = buildHours([1, '12:00', '15:00'], [1, '17:00', '21:00']);

    expect(getStatusAt(hours, '2027-01-11T16:00')).toEqual({
      state: 'closed',
      nextChange: {dayOffset: 0, day: 1, time: '17:00'},
    });
  });

  it('has no closing time when every day is open for 24 hours', () => {
    const hours = {
      weekly: [0, 1, 2, 3, 4, 5, 6].map(day => ({
        day,
        open: '00:00',
        close: '00:00',
      })),
      overrides: [],
    };

    expect(getStatusAt(hours, '2027-01-11T23:59:30')).toEqual({
      state: 'open',
      nextChange: null,
    });
  });

  it('is closing soon in the last 30 minutes', () => {
    const hours = buildHours([1, '09:00', '18:00']);

    expect(getStatusAt(hours, '2027-01-11T17:30').state).toBe('closingSoon');
  });

  it('skips a date that an override closes', () => {
    const hours = {
      ...buildHours([1, '09:00', '18:00'], [2, '10:00', '18:00']),
      overrides: [{date: '2027-01-11', intervals: []}],
    };

    expect(getStatusAt(hours, '2027-01-11T12:00')).toEqual({
      state: 'closed',
      nextChange: {dayOffset: 1, day: 2, time: '10:00'},
    });
  });

  it('is unknown without hours', () => {
    const status = getStatusAt(EMPTY_OPENING_HOURS, '2027-01-11T12:00');

    expect(status.state).toBe('unknown');
  });
});

describe('hasOverlap', () => {
  it('accepts adjacent intervals', () => {
    const intervals = [
      {open: '09:00', close: '12:00'},
      {open: '12:00', close: '18:00'},
    ];

    expect(hasOverlap(intervals)).toBe(false);
  });

  it('detects an interval inside one that spans midnight', () => {
    const intervals = [
      {open: '20:00', close: '21:00'},
      {open: '09:00', close: '02:00'},
    ];

    expect(hasOverlap(intervals)).toBe(true);
  });
});
