import {useMemo} from 'react';
import {formatDistance} from '../utils/distance';
import {formatPrice} from '../utils/money';
import {formatNumber, formatPercent} from '../utils/numbers';
import {useLanguage} from './useLanguage';

/** Returns the number formatters bound to the app's language. */
export function useFormatters() {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatPrice: (kurus: number) => formatPrice(kurus, language),
      formatDistance: (meters: number) => formatDistance(meters, language),
      formatNumber: (value: number, fractionDigits?: number) =>
        formatNumber(value, language, fractionDigits),
      formatPercent: (percent: number, options?: {isSigned?: boolean}) =>
        formatPercent(percent, language, options),
    }),
    [language],
  );
}
