import {useTranslation} from 'react-i18next';
import type {MyBusiness} from '../api/myBusinesses';
import {useTimeZone} from '../api/useCityClock';
import {useLanguage} from '../i18n/useLanguage';
import {formatDate} from '../utils/cityTime';

/** Returns a paid plan's last day as text, or the name of any other `plan`. */
export function usePlanText(
  plan: MyBusiness['plan'],
  paidUntil: string | null,
): string {
  const {t} = useTranslation('billing');
  const language = useLanguage();
  const timeZone = useTimeZone();
  return plan === 'paid' && paidUntil
    ? t('summaries.paid', {
        date: formatDate(paidUntil, 'date', language, timeZone),
      })
    : t(`plans.${plan}`);
}
