import {z} from 'zod';
import type {ManagedStory} from '../../api/managedStories';
import {type FormPhoto, formPhotoSchema} from '../../api/uploads';
import {i18n} from '../../i18n/i18n';
import {getServerNow} from '../../services/serverClock';
import {createId} from '../../utils/ids';

export const MAX_CAPTION_LENGTH = 160;
export const MAX_CURRENT_STORY_COUNT = 10;
const STORY_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const storySchema = z.object({
  photo: formPhotoSchema.nullable().pipe(
    z.custom<FormPhoto>(Boolean, {
      error: () => i18n.t('storyManager:photoRequired'),
    }),
  ),
  caption: z.string().trim().max(MAX_CAPTION_LENGTH),
});

export function createEmptyStory(id: string = createId()): ManagedStory {
  const now = getServerNow();
  return {
    id,
    version: 1,
    photo: null,
    caption: '',
    status: 'visible',
    needs_moderation: false,
    created_at: now.toISOString(),
    expires_at: new Date(now.getTime() + STORY_LIFETIME_MS).toISOString(),
  };
}

export function isModerated(story: ManagedStory): boolean {
  return story.needs_moderation || story.status === 'removed';
}
