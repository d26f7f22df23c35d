import {z} from 'zod';
import type {ManagedEvent} from '../../api/managedEvents';
import {i18n} from '../../i18n/i18n';
import {getServerNow} from '../../services/serverClock';
import {
  addCalendarDays,
  countCalendarDays,
  toInstant,
} from '../../utils/cityTime';

const MIDNIGHT = '00:00';
const DEFAULT_START_TIME = '19:00';
const DEFAULT_END_TIME = '22:00';
const MAX_DURATION_MS = 366 * 24 * 60 * 60 * 1000;

const scheduleSchema = z.object({
  isAllDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  /** Null for a single day or night. */
  endDate: z.string().nullable(),
});

export type Schedule = z.input<typeof scheduleSchema>;

type ScheduleFields = Pick<
  ManagedEvent,
  | 'is_all_day'
  | 'start_date'
  | 'start_time'
  | 'end_date'
  | 'end_time'
  | 'starts_at'
  | 'ends_at'
  | 'first_day'
  | 'last_day'
>;

/** An end time that is not after the start time falls on the next day. */
function getImpliedEndDate({
  isAllDay,
  startDate,
  startTime,
  endTime,
}: Schedule): string {
  return !isAllDay && endTime <= startTime
    ? addCalendarDays(startDate, 1)
    : startDate;
}

export function buildScheduleFields(
  schedule: Schedule,
  timeZone: string,
): ScheduleFields {
  const {isAllDay, startDate, startTime, endTime} = schedule;
  const endDate = schedule.endDate ?? getImpliedEndDate(schedule);
  const dates = {
    is_all_day: isAllDay,
    start_date: startDate,
    end_date: endDate,
    first_day: startDate,
  };
  if (isAllDay) {
    return {
      ...dates,
      start_time: null,
      end_time: null,
      starts_at: toInstant(startDate, MIDNIGHT, timeZone),
      ends_at: toInstant(addCalendarDays(endDate, 1), MIDNIGHT, timeZone),
      last_day: endDate,
    };
  }
  return {
    ...dates,
    start_time: startTime,
    end_time: endTime,
    starts_at: toInstant(startDate, startTime, timeZone),
    ends_at: toInstant(endDate, endTime, timeZone),
    last_day: endTime === MIDNIGHT ? addCalendarDays(endDate, -1) : endDate,
  };
}

function findScheduleError(schedule: Schedule, timeZone: string) {
  const fields = buildScheduleFields(schedule, timeZone);
  const endMs = Date.parse(fields.ends_at);
  const durationMs = endMs - Date.parse(fields.starts_at);
  if (durationMs <= 0) {
    return 'ends_before_start';
  }
  if (durationMs > MAX_DURATION_MS) {
    return 'event_too_long';
  }
  return endMs <= getServerNow().getTime() ? 'event_in_past' : undefined;
}

export function buildScheduleSchema(timeZone: string) {
  return scheduleSchema.superRefine((schedule, context) => {
    const errorCode = findScheduleError(schedule, timeZone);
    if (errorCode) {
      context.addIssue({
        code: 'custom',
        path: [schedule.endDate ? 'endDate' : 'startDate'],
        message: i18n.t(`events:errors.${errorCode}`),
      });
    }
  });
}

export function buildDefaultSchedule(today: string): Schedule {
  return {
    isAllDay: false,
    startDate: addCalendarDays(today, 1),
    startTime: DEFAULT_START_TIME,
    endTime: DEFAULT_END_TIME,
    endDate: null,
  };
}

export function buildSchedule(event: ScheduleFields): Schedule {
  const schedule = {
    isAllDay: event.is_all_day,
    startDate: event.start_date,
    startTime: event.start_time ?? DEFAULT_START_TIME,
    endTime: event.end_time ?? DEFAULT_END_TIME,
    endDate: null,
  };
  return event.end_date === getImpliedEndDate(schedule)
    ? schedule
    : {...schedule, endDate: event.end_date};
}

/** Moves `schedule` by whole weeks to its next start after `today`, which keeps its weekday. */
export function buildRepeatedSchedule(
  schedule: Schedule,
  today: string,
): Schedule {
  const elapsedDayCount = Math.max(
    countCalendarDays(schedule.startDate, today),
    0,
  );
  const dayCount = (Math.floor(elapsedDayCount / 7) + 1) * 7;
  return {
    ...schedule,
    startDate: addCalendarDays(schedule.startDate, dayCount),
    endDate: schedule.endDate && addCalendarDays(schedule.endDate, dayCount),
  };
}
