import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MealSuggestion} from '../../../api/mealHelper';
import {AllergenBadges} from '../../../components/AllergenBadges';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {comboVisual} from '../../../theme/menuVisuals';
import {contentVisuals} from '../../../theme/visuals';
import {formatLine} from '../../../utils/menuEntries';
import {ReasonBadges} from './ReasonBadges';

const PHOTO_SIZE = 46;
const MAX_PHOTO_COUNT = 3;

interface SuggestionCardProps {
  suggestion: MealSuggestion;
  partySize: number;
  onAdd: () => void;
}

export function SuggestionCard({
  suggestion,
  partySize,
  onAdd,
}: SuggestionCardProps) {
  const {t} = useTranslation(['mealHelper', 'menu']);
  const styles = useStyles();
  const {formatPrice} = useFormatters();
  const {kind, lines, reasons, total_kurus: totalKurus} = suggestion;
  const isBestMatch = kind === 'best_match';
  const title = t(`kinds.${kind}`);

  return (
    <Card
      testID="meal-suggestion"
      variant={isBestMatch ? 'highlighted' : 'default'}
      style={styles.card}>
      <View style={styles.header}>
        <View style={styles.photos}>
          {lines.slice(0, MAX_PHOTO_COUNT).map(line => (
            <View key={line.id} style={styles.photoRing}>
              <Photo
                image={line.photo}
                visual={line.is_combo ? comboVisual : contentVisuals.product}
                size={PHOTO_SIZE}
                radius={PHOTO_SIZE / 2}
              />
            </View>
          ))}
        </View>
        <View style={styles.prices}>
          <Text variant="figure">{formatPrice(totalKurus)}</Text>
          {partySize > 1 && (
            <Text variant="caption" color="textSecondary">
              {t('perPerson', {
                amount: formatPrice(Math.round(totalKurus / partySize)),
              })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {lines.map(line => (
          <View key={line.id} style={styles.wrappingRow}>
            <Text color="textSecondary" style={styles.shrinkingText}>
              {formatLine(line.quantity, line.name, line.size_label)}
            </Text>
            {line.allergens === null && <AllergenBadges allergens={null} />}
            {line.contains_pork && (
              <Badge
                tone="accent"
                icon="pig-variant"
                label={t('menu:containsPork')}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {reasons.map((reason, index) => (
          <ReasonBadges key={index} reason={reason} />
        ))}
      </View>
      <Button
        variant={isBestMatch ? 'primary' : 'tinted'}
        size={isBestMatch ? 'regular' : 'small'}
        label={t('addToList')}
        aria-label={`${t('addToList')}: ${title}`}
        onPress={onAdd}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  card: {gap: 10},
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start'},
  photos: {flexDirection: 'row', margin: -3, marginRight: 14},
  photoRing: {
    marginRight: -14,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  prices: {alignItems: 'flex-end', marginLeft: 'auto'},
  texts: {gap: 2},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  shrinkingText: {flexShrink: 1},
}));
