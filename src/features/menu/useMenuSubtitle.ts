import {useTranslation} from 'react-i18next';
import type {PublicMenu} from '../../api/menus';
import {useTimeZone} from '../../api/useCityClock';
import {useLanguage} from '../../i18n/useLanguage';
import {formatDate} from '../../utils/cityTime';
import {joinDetails} from '../../utils/text';

/** Returns the table's label and the date of the last price change. */
export function useMenuSubtitle(menu: PublicMenu): string {
  const {t} = useTranslation('menu');
  const language = useLanguage();
  const timeZone = useTimeZone();
  const date =
    menu.prices_updated_at &&
    formatDate(menu.prices_updated_at, 'dayMonthLong', language, timeZone);

  return joinDetails([menu.table_label, date && t('pricesUpdated', {date})]);
}
