import type {Target} from '../api/targets';
import {
  categoryVisuals,
  contentVisuals,
  eventTypeVisuals,
  placeKindVisuals,
} from '../theme/visuals';

/** Returns the `Photo` props of a target: its image and the visual that replaces a missing one. */
export function getTargetImagery({type, summary}: Target) {
  switch (type) {
    case 'venue':
      return {image: summary.cover, visual: categoryVisuals[summary.category]};
    case 'place':
      return {image: summary.cover, visual: placeKindVisuals[summary.kind]};
    case 'event':
      return {image: summary.photo, visual: eventTypeVisuals[summary.type]};
    case 'campaign':
      return {image: summary.photo, visual: contentVisuals.campaign};
    case 'guide':
      return {image: summary.cover, visual: contentVisuals.guide};
  }
}
