import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {ManagedGuide} from '../../api/adminGuides';
import type {Target, TargetType} from '../../api/targets';
import {formPhotoSchema} from '../../api/uploads';

export const GUIDE_KINDS = ['guide', 'collection'] as const;
export const MAX_BODY_LENGTH = 5000;
export const MAX_ITEM_COUNT = 50;

const itemSchema = z.object({
  target_type: z.custom<TargetType>(),
  target_id: z.string(),
  target: z.custom<Target | null>(),
  note: z.string().trim().max(300),
});

export const guideSchema = z.object({
  kind: z.enum(GUIDE_KINDS),
  title: z.string().trim().min(1).max(100),
  subtitle: z.string().trim().max(140),
  body: z.string().trim().max(MAX_BODY_LENGTH),
  cover: formPhotoSchema.nullable(),
  items: z.array(itemSchema).max(MAX_ITEM_COUNT),
});

export type GuideValues = z.output<typeof guideSchema>;
export type GuideControl = Control<GuideValues, unknown, GuideValues>;

export function buildGuideValues(guide?: ManagedGuide): GuideValues {
  return {
    kind: guide?.kind ?? 'guide',
    title: guide?.title ?? '',
    subtitle: guide?.subtitle ?? '',
    body: guide?.body ?? '',
    cover: guide?.cover ?? null,
    items: guide?.items ?? [],
  };
}
