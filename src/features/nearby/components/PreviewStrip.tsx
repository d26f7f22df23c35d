import {FlatList, useWindowDimensions} from 'react-native';
import type {LocationTarget} from '../../../api/nearby';
import {LocationRow} from '../../../components/LocationRow';
import type {Coordinates} from '../../../platform/types';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';

const MAX_CARD_COUNT = 10;
const CARD_WIDTH_FRACTION = 0.8;

interface PreviewStripProps {
  targets: readonly LocationTarget[];
  position: Coordinates | null;
  onSelect: (target: LocationTarget) => void;
}

/** The head of the list, shown over the map while no pin is selected. */
export function PreviewStrip({targets, position, onSelect}: PreviewStripProps) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const width = useWindowDimensions().width * CARD_WIDTH_FRACTION;
  const isTextLarge = useIsTextLarge();

  // With large text the cards would cover the map.
  if (isTextLarge) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={targets.slice(0, MAX_CARD_COUNT)}
      keyExtractor={({summary}) => summary.id}
      renderItem={({item}) => (
        <LocationRow
          target={item}
          position={position}
          onPress={() => onSelect(item)}
          style={[styles.card, {width}]}
        />
      )}
      initialNumToRender={2}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  strip: {marginHorizontal: -spacing.gutter},
  cards: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  card: {flexGrow: 1},
}));
