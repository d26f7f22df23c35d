import type {Schemas} from '../../api/client';

export type PeriodTotals = Pick<
  Schemas['PeriodCounts'],
  'total' | 'previous_total'
>;

/** Returns the change as a whole percentage, or null if the previous period had nothing. */
export function getPercentChange({
  total,
  previous_total: previousTotal,
}: PeriodTotals): number | null {
  if (previousTotal === 0) {
    return null;
  }
  const percent = Math.round(((total - previousTotal) / previousTotal) * 100);
  // A small fall rounds to -0, which would be formatted with a sign.
  return percent === 0 ? 0 : percent;
}
