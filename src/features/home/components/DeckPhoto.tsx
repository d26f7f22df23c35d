import {StyleSheet} from 'react-native';
import type {DeckCard} from '../../../api/feed';
import {Photo} from '../../../components/Photo';
import {useTheme} from '../../../theme/ThemeProvider';
import {
  categoryVisuals,
  eventTypeVisuals,
  placeKindVisuals,
} from '../../../theme/visuals';

function getImagery({type, summary}: DeckCard['target']) {
  switch (type) {
    case 'venue':
      return {image: summary.cover, visual: categoryVisuals[summary.category]};
    case 'place':
      return {image: summary.cover, visual: placeKindVisuals[summary.kind]};
    case 'event':
      return {image: summary.photo, visual: eventTypeVisuals[summary.type]};
  }
}

/** Fills its parent with the card's photo. */
export function DeckPhoto({card}: {card: DeckCard}) {
  const {radii} = useTheme();
  return (
    <Photo
      {...getImagery(card.target)}
      resolution="large"
      radius={radii.hero}
      style={StyleSheet.absoluteFill}
    />
  );
}
