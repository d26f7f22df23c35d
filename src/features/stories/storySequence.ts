import type {Story, StoryGroup} from '../../api/stories';
import type {StoryViews} from '../../store/storyViewsSlice';

export interface Slide {
  venue: StoryGroup['venue'];
  story: Story;
}

/** Flattens `groups` into playing order. */
export function buildSlides(groups: readonly StoryGroup[]): Slide[] {
  return groups.flatMap(({venue, stories}) =>
    stories.map(story => ({venue, story})),
  );
}

/** Returns the index of the venue's first unseen story, else of its first story, else 0. */
export function findStartIndex(
  slides: readonly Slide[],
  venueId: string,
  views: StoryViews,
): number {
  const unseenIndex = slides.findIndex(
    ({venue, story}) => venue.id === venueId && !views[story.id],
  );
  return unseenIndex >= 0
    ? unseenIndex
    : Math.max(findFirstIndex(slides, venueId), 0);
}

/** Returns the index of the next venue's first story, or `slides.length` after the last venue. */
export function findNextVenueIndex(
  slides: readonly Slide[],
  index: number,
): number {
  const venueId = slides[index]?.venue.id;
  const nextIndex = slides.findIndex(
    ({venue}, otherIndex) => otherIndex > index && venue.id !== venueId,
  );
  return nextIndex >= 0 ? nextIndex : slides.length;
}

/** Returns the index of the previous venue's first story, or 0 for the first venue. */
export function findPreviousVenueIndex(
  slides: readonly Slide[],
  index: number,
): number {
  const previousSlide =
    slides[findFirstIndex(slides, slides[index]?.venue.id) - 1];
  return Math.max(findFirstIndex(slides, previousSlide?.venue.id), 0);
}

function findFirstIndex(
  slides: readonly Slide[],
  venueId: string | undefined,
): number {
  return slides.findIndex(({venue}) => venue.id === venueId);
}
