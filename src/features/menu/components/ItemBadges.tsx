import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MenuItem} from '../../../api/menus';
import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';

const tagIcons = {
  vegetarian: 'leaf',
  vegan: 'sprout',
  spicy: 'chili-mild',
  sugar_free: 'cube-off-outline',
  local: 'map-marker-star',
} satisfies Record<MenuItem['tags'][number], IconName>;

export type ItemFacts = Pick<MenuItem, 'contains_alcohol' | 'contains_pork'> &
  Partial<Pick<MenuItem, 'tags' | 'calories' | 'duration_minutes'>>;

export function ItemBadges({facts}: {facts: ItemFacts}) {
  const {t} = useTranslation('menu');
  const {tags = [], calories, duration_minutes: durationMinutes} = facts;
  const badges = [
    facts.contains_alcohol && (
      <Badge
        key="alcohol"
        tone="accent"
        icon="glass-wine"
        label={t('containsAlcohol')}
      />
    ),
    facts.contains_pork && (
      <Badge
        key="pork"
        tone="accent"
        icon="pig-variant"
        label={t('containsPork')}
      />
    ),
    ...tags.map(tag => (
      <Badge
        key={tag}
        tone="accent"
        icon={tagIcons[tag]}
        label={t(`tags.${tag}`)}
      />
    )),
    typeof calories === 'number' && (
      <Badge key="calories" label={t('calories', {count: calories})} />
    ),
    typeof durationMinutes === 'number' && (
      <Badge
        key="duration"
        icon="clock-outline"
        label={t('duration', {count: durationMinutes})}
      />
    ),
  ].filter(Boolean);

  return badges.length > 0 ? <View style={styles.badges}>{badges}</View> : null;
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 2},
});
