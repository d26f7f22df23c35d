import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {SectionHeader} from '../../../components/SectionHeader';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';

/** The next card stays partly visible, which shows that the strip scrolls. */
const MAX_CARD_WIDTH_FRACTION = 0.8;
const INITIAL_CARD_COUNT = 3;

interface StripProps<Item> {
  title: string;
  items: readonly Item[];
  /** At the default font scale. */
  cardWidth: number;
  renderCard: (item: Item, style: ViewStyle) => ReactElement;
  onSeeAll: () => void;
}

/** A titled horizontal list. Renders nothing without items. */
export function Strip<Item extends {id: string}>({
  title,
  items,
  cardWidth,
  renderCard,
  onSeeAll,
}: StripProps<Item>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {spacing} = useTheme();
  const screen = useWindowDimensions();
  const width = Math.min(
    cardWidth * Math.max(screen.fontScale, 1),
    screen.width * MAX_CARD_WIDTH_FRACTION,
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        action={{label: t('actions.seeAll'), onPress: onSeeAll}}
        style={styles.header}
      />
      <FlatList
        horizontal
        data={items}
        keyExtractor={item => item.id}
        renderItem={({item}) => renderCard(item, {width, flexGrow: 1})}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + spacing.md}
        decelerationRate="fast"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md},
  header: {paddingHorizontal: spacing.gutter},
  cards: {gap: spacing.md, paddingHorizontal: spacing.gutter},
}));
