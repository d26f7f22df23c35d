import {useState} from 'react';
import type {StoryGroup} from '../../api/stories';
import {getVisibleGroups} from '../../components/storyGroups';
import {getServerNow} from '../../services/serverClock';
import {useAppSelector} from '../../store/hooks';
import {buildSlides, findStartIndex, type Slide} from './storySequence';

interface SlideSequence {
  slides: Slide[];
  /** -1 if no slide is left to play. */
  index: number;
  selectSlide: (slide: Slide) => void;
}

/**
 * Returns the slides to play. Their order is fixed on mount: a refetch of `groups`
 * or a report only removes slides, and a removed current slide gives way to the next.
 */
export function useSlides(
  groups: StoryGroup[],
  startVenueId: string,
): SlideSequence {
  const views = useAppSelector(state => state.storyViews);
  const [initialSlides] = useState(() =>
    buildSlides(getVisibleGroups(groups, views, getServerNow())),
  );
  // An index into `initialSlides`, so that removing an earlier slide does not move it.
  const [cursor, setCursor] = useState(() =>
    findStartIndex(initialSlides, startVenueId, views),
  );
  const listedIds = new Set(buildSlides(groups).map(({story}) => story.id));
  const slides = initialSlides.filter(
    ({story}) => listedIds.has(story.id) && !views[story.id]?.isReported,
  );

  return {
    slides,
    index: slides.findIndex(slide => initialSlides.indexOf(slide) >= cursor),
    selectSlide: slide => setCursor(initialSlides.indexOf(slide)),
  };
}
