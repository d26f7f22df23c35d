import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/useFormatters';

/** Returns a function that describes a repricing's percentage, such as "7.5% increase". */
export function usePercentChangeFormatter(): (percent: number) => string {
  const {t} = useTranslation('menuEditor');
  const {formatNumber} = useFormatters();
  return percent => {
    const fractionDigits = String(percent).split('.')[1]?.length ?? 0;
    const value = formatNumber(Math.abs(percent), fractionDigits);
    return t(percent > 0 ? 'repricing.increasedBy' : 'repricing.decreasedBy', {
      value,
    });
  };
}
