import type {StoryGroup} from '../api/stories';
import type {StoryViews} from '../store/storyViewsSlice';

const MIN_SHORT_NAME_LENGTH = 4;
const MAX_SHORT_NAME_LENGTH = 10;

/** Drops expired and reported stories, which a cached response can still contain. */
export function getVisibleGroups(
  groups: readonly StoryGroup[],
  views: StoryViews,
  now: Date,
): StoryGroup[] {
  return groups
    .map(group => ({
      ...group,
      stories: group.stories.filter(
        ({id, expires_at}) =>
          new Date(expires_at) > now && !views[id]?.isReported,
      ),
    }))
    .filter(group => group.stories.length > 0);
}

export function isGroupSeen(group: StoryGroup, views: StoryViews): boolean {
  return group.stories.every(story => views[story.id]);
}

/** Orders followed venues first and, within each part, unseen venues first. */
export function sortGroups(
  groups: readonly StoryGroup[],
  views: StoryViews,
): StoryGroup[] {
  return [...groups].sort(
    (first, second) =>
      Number(second.is_followed) - Number(first.is_followed) ||
      Number(isGroupSeen(first, views)) - Number(isGroupSeen(second, views)),
  );
}

/** Returns the leading words of `name` that fit under a story bubble, or `name` if too few do. */
export function getShortName(name: string): string {
  const endIndex = `${name} `.lastIndexOf(' ', MAX_SHORT_NAME_LENGTH);
  return endIndex < MIN_SHORT_NAME_LENGTH ? name : name.slice(0, endIndex);
}
