import {z} from 'zod';
import type {ManagedCampaign} from '../../api/managedCampaigns';
import {formPhotoSchema} from '../../api/uploads';
import {i18n} from '../../i18n/i18n';
import {getServerNow} from '../../services/serverClock';
import {addCalendarDays, getCityDate} from '../../utils/cityTime';

export const MAX_BODY_LENGTH = 1000;
const DEFAULT_DAY_COUNT = 7;

/** A `starts_at` of null starts the campaign now. */
export function buildCampaignSchema(timeZone: string) {
  return z
    .object({
      title: z.string().trim().min(1).max(100),
      body: z.string().trim().max(MAX_BODY_LENGTH),
      photo: formPhotoSchema.nullable(),
      starts_at: z.string().nullable(),
      last_day: z.string(),
    })
    .refine(
      ({starts_at, last_day}) =>
        [getServerNow(), starts_at].every(
          instant => !instant || getCityDate(instant, timeZone) <= last_day,
        ),
      {
        path: ['last_day'],
        error: () => i18n.t('campaigns:errors.campaign_period_invalid'),
      },
    );
}

export type CampaignValues = z.input<ReturnType<typeof buildCampaignSchema>>;

/** A campaign that runs for a week from `today`, with the content of `template` if given. */
export function buildNewCampaignValues(
  today: string,
  template?: ManagedCampaign,
): CampaignValues {
  return {
    title: template?.title ?? '',
    body: template?.body ?? '',
    photo: template?.photo ?? null,
    starts_at: null,
    last_day: addCalendarDays(today, DEFAULT_DAY_COUNT - 1),
  };
}

export function buildCampaignValues({
  title,
  body,
  photo,
  starts_at,
  last_day,
}: ManagedCampaign): CampaignValues {
  return {
    title,
    body,
    photo,
    last_day,
    starts_at: new Date(starts_at).toISOString(),
  };
}

export function buildCampaignContent(
  values: CampaignValues,
): Omit<ManagedCampaign, 'id' | 'version'> {
  const now = getServerNow();
  const startsAt = values.starts_at ? new Date(values.starts_at) : now;
  return {
    ...values,
    starts_at: startsAt.toISOString(),
    status: startsAt > now ? 'scheduled' : 'active',
  };
}
