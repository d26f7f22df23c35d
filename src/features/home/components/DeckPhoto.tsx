import {StyleSheet} from 'react-native';
import type {DeckCard} from '../../../api/feed';
import {Photo} from '../../../components/Photo';
import {getTargetImagery} from '../../../components/targetImagery';
import {useTheme} from '../../../theme/ThemeProvider';

/** Fills its parent with the card's photo. */
export function DeckPhoto({card}: {card: DeckCard}) {
  const {radii} = useTheme();
  return (
    <Photo
      {...getTargetImagery(card.target)}
      resolution="large"
      radius={radii.hero}
      style={StyleSheet.absoluteFill}
    />
  );
}
