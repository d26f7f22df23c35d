import {addCalendarDays, getCityDate} from '../../utils/cityTime';
import {
  buildRepeatedSchedule,
  buildSchedule,
  buildScheduleFields,
  buildScheduleSchema,
} from './eventSchedule';

const TIME_ZONE = 'Europe/Istanbul';
const EVENING = {
  isAllDay: false,
  startDate: '2027-08-14',
  startTime: '19:00',
  endTime: '22:00',
  endDate: null,
};

function getInvalidFieldNames(overrides: object) {
  const result = buildScheduleSchema(TIME_ZONE).safeParse({
    ...EVENING,
    ...overrides,
  });
  return result.error?.issues.map(({path}) => path[0]);
}

test('an end time before the start time falls on the next day', () => {
  expect(
    buildScheduleFields({...EVENING, endTime: '01:00'}, TIME_ZONE),
  ).toMatchObject({end_date: '2027-08-15', last_day: '2027-08-15'});
});

test('an event that ends at midnight does not reach the next day', () => {
  expect(
    buildScheduleFields({...EVENING, endTime: '00:00'}, TIME_ZONE).last_day,
  ).toBe('2027-08-14');
});

test('an all-day event lasts through its end date on the city clock', () => {
  const fields = buildScheduleFields(
    {...EVENING, isAllDay: true, endDate: '2027-08-16'},
    TIME_ZONE,
  );

  expect(Date.parse(fields.ends_at)).toBe(Date.parse('2027-08-16T21:00:00Z'));
});

test.each([{endTime: '01:00'}, {endDate: '2027-08-20'}, {isAllDay: true}])(
  'a saved schedule with %j reopens unchanged',
  overrides => {
    const schedule = {...EVENING, ...overrides};

    expect(buildSchedule(buildScheduleFields(schedule, TIME_ZONE))).toEqual(
      schedule,
    );
  },
);

test('a duplicate keeps its weekday and its length', () => {
  expect(
    buildRepeatedSchedule({...EVENING, endDate: '2027-08-16'}, '2027-08-30'),
  ).toMatchObject({startDate: '2027-09-04', endDate: '2027-09-06'});
});

test('an event in the past is refused at its date', () => {
  expect(getInvalidFieldNames({startDate: '2020-01-01'})).toEqual([
    'startDate',
  ]);
});

test.each([-1, 367])(
  'an end date %i days after the start is refused',
  dayCount => {
    const startDate = addCalendarDays(getCityDate(new Date(), TIME_ZONE), 10);

    expect(
      getInvalidFieldNames({
        startDate,
        endDate: addCalendarDays(startDate, dayCount),
      }),
    ).toEqual(['endDate']);
  },
);
