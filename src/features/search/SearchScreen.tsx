import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {getActiveTab, type SearchTab, useSearch} from '../../api/search';
import {BackButton} from '../../components/BackButton';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SkeletonList} from '../../components/Skeleton';
import {useAppDispatch} from '../../store/hooks';
import {addRecentSearch} from '../../store/recentSearchesSlice';
import {createStyles} from '../../theme/createStyles';
import {useIsLayoutCompact} from '../../theme/useIsLayoutCompact';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {ResultTabs} from './components/ResultTabs';
import {SearchStart} from './components/SearchStart';
import {useProductFilters} from './useProductFilters';

const MAX_QUERY_LENGTH = 100;

export function SearchScreen() {
  const {t} = useTranslation('search');
  const styles = useStyles();
  const isCompact = useIsLayoutCompact();
  const dispatch = useAppDispatch();
  const filters = useProductFilters();
  const [typedText, setTypedText] = useState('');
  const [chosenTab, setChosenTab] = useState<SearchTab>();
  const trimmedText = typedText.trim();
  const text = useDebouncedValue(trimmedText);
  const {order, position, isOpenNow, excludedAllergens} = filters;
  // A filter that leaves no product must not move the reader away from its chip.
  const isFiltered = isOpenNow || excludedAllergens.length > 0;
  const preferredTab = chosenTab ?? (isFiltered ? 'products' : undefined);
  const query = useSearch(
    {
      text,
      order,
      position: order === 'distance' ? position : null,
      isOpenNow,
      excludedAllergens,
    },
    preferredTab,
  );

  function changeText(nextText: string) {
    setTypedText(nextText);
    if (nextText === '') {
      setChosenTab(undefined);
    }
  }

  function submitSearch() {
    Keyboard.dismiss();
    if (trimmedText !== '') {
      dispatch(addRecentSearch(trimmedText));
    }
  }

  // It depends on the debounced text, so that a keystroke keeps the rows memoised.
  const rememberSearch = useCallback(() => {
    Keyboard.dismiss();
    dispatch(addRecentSearch(text));
  }, [dispatch, text]);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <Screen
      isScrollable={false}
      toolbar={
        <View style={styles.header}>
          <BackButton />
          <SearchField
            autoFocus
            value={typedText}
            aria-label={t('placeholder')}
            placeholder={t(isCompact ? 'shortPlaceholder' : 'placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={changeText}
            onSubmitEditing={submitSearch}
            style={styles.field}
          />
        </View>
      }>
      {trimmedText === '' || text === '' ? (
        <SearchStart onSearch={changeText} />
      ) : (
        <QueryBoundary
          query={query}
          offlineMessage={t('offline')}
          skeleton={<SkeletonList style={styles.skeleton} />}>
          {responses => (
            <ResultTabs
              text={text}
              responses={responses}
              tab={getActiveTab(responses, preferredTab)}
              filters={filters}
              isOutdated={query.isPlaceholderData}
              isLoadingMore={query.isFetchingNextPage}
              onChangeTab={setChosenTab}
              onLoadMore={loadMore}
              onOpenHit={rememberSearch}
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  field: {flex: 1},
  skeleton: {padding: spacing.gutter},
}));
