import {useTranslation} from 'react-i18next';
import {useCity} from '../../api/city';
import type {PublicMenu} from '../../api/menus';
import {useLanguage} from '../../i18n/useLanguage';
import {formatDate} from '../../utils/cityTime';

/** A bare number such as "7" reads as "Table 7"; a name such as "Terrace 2" stays. */
export function useTableName(tableLabel: string | null): string | null {
  const {t} = useTranslation('menu');
  return tableLabel && /^\d+$/.test(tableLabel)
    ? t('table', {label: tableLabel})
    : tableLabel;
}

export function useMenuSubtitle(menu: PublicMenu): string {
  const {t} = useTranslation('menu');
  const language = useLanguage();
  const {data: city} = useCity();
  const tableName = useTableName(menu.table_label);
  const priceDate =
    city &&
    menu.prices_updated_at &&
    formatDate(menu.prices_updated_at, 'date', language, city.time_zone);

  return [tableName, priceDate && t('pricesUpdated', {date: priceDate})]
    .filter(Boolean)
    .join(' · ');
}
