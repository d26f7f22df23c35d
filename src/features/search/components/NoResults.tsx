import {useTranslation} from 'react-i18next';
import type {SearchResults, SearchTab} from '../../../api/search';
import {EmptyState} from '../../../components/EmptyState';
import type {ProductFilters} from '../useProductFilters';

interface NoResultsProps {
  text: string;
  tab: SearchTab;
  results: SearchResults;
  filters: ProductFilters;
  onChangeTab: (tab: SearchTab) => void;
}

/** An empty tab, with the way to the results that exist elsewhere. */
export function NoResults({
  text,
  tab,
  results,
  filters,
  onChangeTab,
}: NoResultsProps) {
  const {t} = useTranslation(['search', 'nearby']);
  const otherTab = results.pages.find(page => page.count > 0)?.tab;
  const isFiltered = filters.isOpenNow || filters.excludedAllergens.length > 0;

  if (isFiltered && (tab === 'products' || !otherTab)) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={{
          label: t('nearby:empty.clearFilters'),
          onPress: () => {
            filters.setIsOpenNow(false);
            filters.setAppliesExclusions(false);
          },
        }}
      />
    );
  }
  if (otherTab) {
    return (
      <EmptyState
        icon="magnify"
        title={t('empty.tabTitle')}
        message={t('empty.tabMessage', {text})}
        action={{
          label: t(`empty.openTab.${otherTab}`),
          onPress: () => onChangeTab(otherTab),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('empty.title', {text})}
      message={t('empty.message')}
    />
  );
}
