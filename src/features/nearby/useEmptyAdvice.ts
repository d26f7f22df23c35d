import {useTranslation} from 'react-i18next';

import type {City} from '../../api/city';
import {getDistanceMeters} from '../../utils/distance';
import {MAX_RADIUS_KM} from './filters';
import type {NearbyState} from './useNearby';

const CITY_RADIUS_METERS = 30_000;

export interface Advice {
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** Returns why nothing is in the radius, and the one change most likely to show something. */
export function useEmptyAdvice(
  city: City,
  {position, filters, changeFilters, showCityCenter}: NearbyState,
): Advice {
  const {t} = useTranslation('nearby');
  const title = t('empty.title', {radiusKm: filters.radiusKm});
  const centerAction = {label: t('empty.showCenter'), onPress: showCityCenter};

  if (position && getDistanceMeters(position, city) > CITY_RADIUS_METERS) {
    return {
      title: t('empty.farTitle'),
      message: t('empty.farMessage', {city: city.name}),
      action: centerAction,
    };
  }
  if (filters.category || filters.isOpenNow) {
    return {
      title,
      message: t('empty.filtered'),
      action: {
        label: t('empty.clearFilters'),
        onPress: () => changeFilters({category: undefined, isOpenNow: false}),
      },
    };
  }
  if (filters.radiusKm < MAX_RADIUS_KM) {
    return {
      title,
      message: t('empty.narrow'),
      action: {
        label: t('empty.widen', {radiusKm: MAX_RADIUS_KM}),
        onPress: () => changeFilters({radiusKm: MAX_RADIUS_KM}),
      },
    };
  }
  return {
    title,
    message: t('empty.unlisted'),
    action: position ? centerAction : undefined,
  };
}
