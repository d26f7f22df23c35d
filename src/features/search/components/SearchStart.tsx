import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Photo} from '../../../components/Photo';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  clearRecentSearches,
  removeRecentSearch,
} from '../../../store/recentSearchesSlice';
import {createStyles} from '../../../theme/createStyles';
import {
  categoryVisuals,
  eventTypeVisuals,
  placeKindVisuals,
} from '../../../theme/visuals';

const MIN_SUGGESTION_WIDTH = 130;

/** Their labels are words that the server indexes for these categories in both languages. */
const SUGGESTIONS = [
  {name: 'coffee', visual: categoryVisuals.cafe},
  {name: 'restaurant', visual: categoryVisuals.restaurant},
  {name: 'bakery', visual: categoryVisuals.bakery},
  {name: 'concert', visual: eventTypeVisuals.concert},
  {name: 'workshop', visual: eventTypeVisuals.workshop},
  {name: 'museum', visual: placeKindVisuals.museum},
] as const;

/** Recent and suggested searches, shown while the field is empty. */
export function SearchStart({onSearch}: {onSearch: (text: string) => void}) {
  const {t} = useTranslation(['search', 'common']);
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const dispatch = useAppDispatch();
  const queries = useAppSelector(state => state.recentSearches.queries);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      <OfflineBanner message={t('offline')} />
      {queries.length > 0 && (
        <View style={styles.section}>
          <SectionHeader
            title={t('recent.title')}
            action={{
              label: t('common:actions.clear'),
              onPress: () => dispatch(clearRecentSearches()),
            }}
          />
          <ListGroup>
            {queries.map(query => (
              <ListRow
                key={query}
                icon="history"
                tone="neutral"
                title={query}
                onPress={() => onSearch(query)}
                action={
                  <IconButton
                    icon="close"
                    variant="plain"
                    label={t('recent.remove', {query})}
                    onPress={() => dispatch(removeRecentSearch(query))}
                  />
                }
              />
            ))}
          </ListGroup>
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader title={t('suggestions.title')} />
        <View style={styles.suggestions}>
          {SUGGESTIONS.map(({name, visual}) => (
            <Card
              key={name}
              padding="compact"
              onPress={() => onSearch(t(`suggestions.${name}`))}
              style={[
                styles.suggestion,
                {flexBasis: MIN_SUGGESTION_WIDTH * fontScale},
              ]}>
              <Photo visual={visual} size={36} />
              <Text variant="label">{t(`suggestions.${name}`)}</Text>
            </Card>
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {t('suggestions.hint')}
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.md},
  section: {gap: spacing.md},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  suggestion: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
