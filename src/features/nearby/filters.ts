import type {NearbyFilters, Pin} from '../../api/nearby';
import {
  categoryVisuals,
  placeKindVisuals,
  type Visual,
} from '../../theme/visuals';

export const RADIUS_OPTIONS_KM = [1, 3, 10] as const;
export const MAX_RADIUS_KM = 10;

export const DEFAULT_FILTERS: NearbyFilters = {radiusKm: 3, isOpenNow: false};

export const pinVisuals: Record<Pin['category'], Visual> = {
  ...categoryVisuals,
  ...placeKindVisuals,
};

export const PIN_CATEGORIES = Object.keys(pinVisuals) as Pin['category'][];
