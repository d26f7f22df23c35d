import {useTranslation} from 'react-i18next';
import {useCityClock} from '../api/useCityClock';
import {getServerNow} from '../services/serverClock';
import {getTimeLeft} from '../utils/contestSeasons';

/** Returns "3 days left", updated each minute, or `null` once `endsAt` has passed. */
export function useSeasonTimeLeft(endsAt: string | undefined): string | null {
  const {t} = useTranslation('contest');
  useCityClock();
  const timeLeft = endsAt ? getTimeLeft(endsAt, getServerNow()) : null;
  return timeLeft && t(`timeLeft.${timeLeft.unit}`, {count: timeLeft.count});
}
