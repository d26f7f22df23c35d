import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** Adds `monthCount` to a running subscription, or to `today` if there is none. */
export function extendPaidUntil(
  paidUntil: string | null,
  today: string,
  monthCount: number,
): string {
  const startDate = paidUntil && paidUntil > today ? paidUntil : today;
  return format(addMonths(parseISO(startDate), monthCount), 'yyyy-MM-dd');
}
