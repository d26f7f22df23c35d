import type {Schemas} from '../../api/client';
import {getTargetKey, type Target} from '../../api/targets';
import {getTargetImagery} from '../../components/targetImagery';
import type {Coordinates} from '../../platform/types';
import type {Visual} from '../../theme/visuals';

export interface GuideStop {
  key: string;
  target: Target;
  note: string;
  visual: Visual;
  /** The position in an itinerary. A collection has no order to follow. */
  label?: string;
  /** Campaigns and other guides have none. */
  coordinates?: Coordinates;
}

export type MappedStop = GuideStop & {coordinates: Coordinates};

export function buildStops(
  guide: Pick<Schemas['GuideDetail'], 'kind' | 'items'>,
): GuideStop[] {
  return guide.items.map(({target, note}, index) => ({
    key: getTargetKey(target.type, target.summary.id),
    target,
    note,
    visual: getTargetImagery(target).visual,
    label: guide.kind === 'guide' ? String(index + 1) : undefined,
    coordinates:
      'lat' in target.summary
        ? {lat: target.summary.lat, lng: target.summary.lng}
        : undefined,
  }));
}

export function isMappedStop(stop: GuideStop): stop is MappedStop {
  return stop.coordinates !== undefined;
}
