import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {BusinessDetail} from '../../api/businesses';
import type {ManagedEvent} from '../../api/managedEvents';
import {formPhotoSchema} from '../../api/uploads';
import {locationSchema} from '../../components/form/LocationField';
import {EVENT_TYPES} from '../../theme/visuals';
import {
  buildDefaultSchedule,
  buildRepeatedSchedule,
  buildSchedule,
  buildScheduleFields,
  buildScheduleSchema,
} from './eventSchedule';

export const MAX_DESCRIPTION_LENGTH = 2000;

export function buildEventSchema(timeZone: string) {
  return z.object({
    title: z.string().trim().min(1).max(100),
    type: z.enum(EVENT_TYPES),
    description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
    photo: formPhotoSchema.nullable(),
    schedule: buildScheduleSchema(timeZone),
    venue_name: z.string().trim().min(1).max(80),
    address: z.string().trim().max(200),
    location: locationSchema,
  });
}

export type EventValues = z.input<ReturnType<typeof buildEventSchema>>;
export type ValidEventValues = z.output<ReturnType<typeof buildEventSchema>>;
export type EventControl = Control<EventValues, unknown, ValidEventValues>;

/** A business's event is held at the business unless its author says otherwise. */
export function buildNewEventValues(
  today: string,
  business?: BusinessDetail,
): Partial<EventValues> {
  return {
    title: '',
    description: '',
    photo: null,
    schedule: buildDefaultSchedule(today),
    venue_name: business?.name ?? '',
    address: business?.address ?? '',
    location: business ? {lat: business.lat, lng: business.lng} : null,
  };
}

export function buildEventValues(event: ManagedEvent): EventValues {
  return {
    title: event.title,
    type: event.type,
    description: event.description,
    photo: event.photo,
    schedule: buildSchedule(event),
    venue_name: event.venue_name,
    address: event.address,
    location: {lat: event.lat, lng: event.lng},
  };
}

export function buildDuplicateEventValues(
  event: ManagedEvent,
  today: string,
): EventValues {
  const values = buildEventValues(event);
  return {...values, schedule: buildRepeatedSchedule(values.schedule, today)};
}

export function buildEventContent(
  {schedule, location, ...fields}: ValidEventValues,
  timeZone: string,
): Omit<ManagedEvent, 'id' | 'version' | 'business_id'> {
  return {
    ...fields,
    ...location,
    ...buildScheduleFields(schedule, timeZone),
    is_cancelled: false,
  };
}
