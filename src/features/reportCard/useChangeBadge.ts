import {useFormatters} from '../../i18n/useFormatters';
import type {Tone} from '../../theme/colors';
import {getPercentChange, type PeriodTotals} from './periodChange';

function getTone(percent: number): Tone {
  if (percent === 0) {
    return 'neutral';
  }
  return percent > 0 ? 'success' : 'warning';
}

/** Returns a function that gives the badge of a change, such as "+9%", if there is one. */
export function useChangeBadge() {
  const {formatPercent} = useFormatters();
  return (totals: PeriodTotals) => {
    const percent = getPercentChange(totals);
    return percent === null
      ? undefined
      : {
          label: formatPercent(percent, {isSigned: true}),
          tone: getTone(percent),
        };
  };
}
