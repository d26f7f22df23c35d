import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Feed} from '../../../api/feed';
import {getTargetTitle} from '../../../api/targets';
import {SectionHeader} from '../../../components/SectionHeader';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {usePlatform} from '../../../platform/PlatformContext';
import {usePosition} from '../../../services/usePosition';
import {createStyles} from '../../../theme/createStyles';
import {getCardKey} from '../deckProgress';
import {useDeck} from '../useDeck';
import {DeckEnd} from './DeckEnd';
import {DeckPhoto} from './DeckPhoto';
import {SwipeCard} from './SwipeCard';

/** Today's picks. Renders nothing when the city has no candidate. */
export function Deck({feed}: {feed: Feed}) {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const {haptics} = usePlatform();
  const {position} = usePosition();
  const {cards, index, favouriteCards, decideCard, undoDecision} =
    useDeck(feed);
  const [topCard, secondCard, thirdCard] = cards.slice(index);
  useAnnouncement(topCard && getTargetTitle(topCard.target), {
    skipsFirst: true,
  });

  if (cards.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('deck.title')}
        detail={
          topCard && t('deck.position', {index: index + 1, total: cards.length})
        }
      />
      {topCard ? (
        <View style={styles.stack}>
          {/* Mounting the next photos prefetches them. */}
          {thirdCard && (
            <View style={[StyleSheet.absoluteFill, styles.thirdCard]}>
              <DeckPhoto card={thirdCard} />
            </View>
          )}
          {secondCard && (
            <View style={[StyleSheet.absoluteFill, styles.secondCard]}>
              <DeckPhoto card={secondCard} />
            </View>
          )}
          <SwipeCard
            key={getCardKey(topCard)}
            card={topCard}
            position={position}
            onDecide={decision => {
              haptics.trigger(decision === 'skip' ? 'selection' : 'impact');
              decideCard(topCard, decision);
            }}
            onUndo={index > 0 ? undoDecision : undefined}
          />
        </View>
      ) : (
        <DeckEnd favouriteCards={favouriteCards} onUndo={undoDecision} />
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md, paddingHorizontal: spacing.gutter},
  stack: {marginBottom: spacing.sm},
  secondCard: {top: 16, bottom: -8, marginHorizontal: spacing.md},
  thirdCard: {top: 32, bottom: -16, marginHorizontal: 26, opacity: 0.55},
}));
