import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DeckCard} from '../../../api/feed';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Photo} from '../../../components/Photo';
import {getTargetImagery} from '../../../components/targetImagery';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {getCardKey} from '../deckProgress';

const MAX_PHOTO_COUNT = 3;
const PHOTO_SIZE = 48;

interface DeckEndProps {
  favouriteCards: readonly DeckCard[];
  onUndo: () => void;
}

/** Compact, because it stays on Home for the rest of the day. */
export function DeckEnd({favouriteCards, onUndo}: DeckEndProps) {
  const {t} = useTranslation(['home', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const count = favouriteCards.length;
  const action =
    count > 0
      ? {
          label: t('deck.end.openFavourites'),
          onPress: () => navigation.navigate('Favourites'),
        }
      : {
          label: t('deck.end.openMap'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Nearby'}),
        };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text role="heading" variant="cardTitle">
            {t('deck.end.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {count > 0 ? t('deck.end.saved', {count}) : t('deck.end.noneSaved')}
          </Text>
        </View>
        {count > 0 ? (
          <View style={styles.photos}>
            {favouriteCards.slice(-MAX_PHOTO_COUNT).map(card => (
              <View key={getCardKey(card)} style={styles.photo}>
                <Photo {...getTargetImagery(card.target)} size={PHOTO_SIZE} />
              </View>
            ))}
          </View>
        ) : (
          <IconTile icon="check-all" tone="success" size={PHOTO_SIZE} isRound />
        )}
      </View>
      <View style={styles.actions}>
        <Button {...action} variant="tinted" size="small" />
        <Button
          variant="plain"
          size="small"
          icon="undo"
          label={t('common:actions.undo')}
          onPress={onUndo}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {gap: spacing.sm, paddingBottom: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  photos: {flexDirection: 'row', paddingLeft: PHOTO_SIZE / 2},
  photo: {
    marginLeft: -PHOTO_SIZE / 2,
    padding: 2,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
}));
