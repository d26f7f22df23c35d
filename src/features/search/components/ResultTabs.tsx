import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  getTabPages,
  type SearchResults,
  type SearchTab,
} from '../../../api/search';
import {Banner} from '../../../components/Banner';
import {SkeletonList} from '../../../components/Skeleton';
import {TabStrip} from '../../../components/TabStrip';
import {getExclusionNames} from '../../../i18n/allergenNames';
import {createStyles} from '../../../theme/createStyles';
import type {ProductFilters} from '../useProductFilters';
import {HitRow} from './HitRow';
import {NoResults} from './NoResults';
import {ProductFilterChips} from './ProductFilterChips';

const MAX_SHOWN_COUNT = 99;

interface ResultTabsProps {
  text: string;
  responses: SearchResults[];
  tab: SearchTab;
  filters: ProductFilters;
  /** The responses belong to the previous text or filters. */
  isOutdated: boolean;
  isLoadingMore: boolean;
  onChangeTab: (tab: SearchTab) => void;
  onLoadMore: () => void;
  onOpenHit: () => void;
}

export function ResultTabs({
  text,
  responses,
  tab,
  filters,
  isOutdated,
  isLoadingMore,
  onChangeTab,
  onLoadMore,
  onOpenHit,
}: ResultTabsProps) {
  const {t} = useTranslation('search');
  const styles = useStyles();
  const [results] = responses as [SearchResults];
  const hits = getTabPages(responses, tab).flatMap(page => page.results);
  const {excludedAllergens, position} = filters;
  const isProductTab = tab === 'products';
  const isExcluding = isProductTab && excludedAllergens.length > 0;
  // Products that were fetched without the exclusions must not appear under their banner.
  const isWaiting = isOutdated && (isExcluding || hits.length === 0);

  return (
    <>
      <TabStrip
        options={results.pages.map(page => ({
          value: page.tab,
          label: t(`tabs.${page.tab}`),
          count:
            page.count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : page.count,
        }))}
        value={tab}
        onChange={onChangeTab}
      />
      {isProductTab && (
        <View style={styles.filters}>
          <ProductFilterChips filters={filters} />
        </View>
      )}
      <FlashList
        // Another first hit means another list, which starts at its top.
        key={`${tab}:${hits[0]?.summary.id}`}
        data={isWaiting ? [] : hits}
        keyExtractor={({type, summary}) => `${type}:${summary.id}`}
        getItemType={({type}) => type}
        renderItem={({item}) => (
          <View style={styles.row}>
            <HitRow hit={item} position={position} onOpen={onOpenHit} />
          </View>
        )}
        onEndReached={onLoadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {results.is_typo_corrected && !isOutdated && hits.length > 0 && (
              <Banner
                icon="spellcheck"
                tone="neutral"
                message={t('typo', {text})}
                style={styles.banner}
              />
            )}
            {isExcluding && (
              <Banner
                icon="peanut-off-outline"
                tone="accent"
                title={t('filters.excluded', {
                  names: getExclusionNames(excludedAllergens).join(', '),
                })}
                message={t('filters.allergenNotice')}
                style={styles.banner}
              />
            )}
          </>
        }
        ListEmptyComponent={
          isWaiting ? (
            <SkeletonList style={styles.row} />
          ) : (
            <NoResults
              text={text}
              tab={tab}
              results={results}
              filters={filters}
              onChangeTab={onChangeTab}
            />
          )
        }
        ListFooterComponent={
          isLoadingMore ? (
            <SkeletonList rowCount={1} style={styles.row} />
          ) : null
        }
      />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  filters: {paddingTop: spacing.sm},
  content: {paddingVertical: spacing.md},
  row: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
  banner: {marginHorizontal: spacing.gutter, marginBottom: spacing.md},
}));
