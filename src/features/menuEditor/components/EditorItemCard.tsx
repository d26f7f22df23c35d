import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {setSoldOutWrite} from '../../../api/menuEditorWrites';
import type {MenuItem, MenuSection} from '../../../api/menus';
import {useQueuedWrite} from '../../../api/queuedWrites';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Photo} from '../../../components/Photo';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {formatSizeName} from '../../../utils/menuEntries';

interface EditorItemCardProps {
  businessId: string;
  section: MenuSection;
  item: MenuItem;
}

export function EditorItemCard({
  businessId,
  section,
  item,
}: EditorItemCardProps) {
  const {t} = useTranslation(['menuEditor', 'menu', 'allergens']);
  const navigation = useNavigation();
  const {formatPrice} = useFormatters();
  const setSoldOut = useQueuedWrite(setSoldOutWrite);

  return (
    <Card padding="compact" style={styles.card}>
      <Pressable
        aria-label={t('item.editLabel', {name: item.name})}
        onPress={() =>
          navigation.navigate('MenuItemEditor', {businessId, itemId: item.id})
        }
        style={styles.row}>
        <Photo
          image={item.photo}
          visual={getSectionVisual(section)}
          size={44}
          style={!item.is_active && styles.hiddenPhoto}
        />
        <View style={styles.labels}>
          <Text
            variant="cardTitle"
            style={styles.shrinkingText}
            color={item.is_active ? 'text' : 'textSecondary'}>
            {item.name}
          </Text>
          {!item.is_active && (
            <Badge icon="eye-off-outline" label={t('hidden')} />
          )}
          {item.contains_alcohol && (
            <Badge icon="glass-wine" label={t('menu:containsAlcohol')} />
          )}
          {item.contains_pork && (
            <Badge icon="pig-variant" label={t('menu:containsPork')} />
          )}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Pressable>
      {item.sizes.map((size, index) => {
        const name = formatSizeName(item.name, size.label);
        return (
          <View key={index}>
            <View style={styles.row}>
              <View style={[styles.labels, styles.priceLine]}>
                <Text variant="button">{formatPrice(size.price_kurus)}</Text>
                {Boolean(size.label) && (
                  <Text
                    variant="label"
                    weight="regular"
                    style={styles.shrinkingText}
                    color="textSecondary">
                    {size.label}
                  </Text>
                )}
              </View>
              <Pressable
                role="switch"
                aria-checked={size.sold_out}
                aria-label={t('soldOutLabel', {name})}
                onPress={() =>
                  setSoldOut({
                    businessId,
                    sizeId: size.id,
                    name,
                    isSoldOut: !size.sold_out,
                  })
                }
                style={styles.toggle}>
                <Text
                  variant="label"
                  color={size.sold_out ? 'warning' : 'textSecondary'}>
                  {t('menu:soldOut')}
                </Text>
                <Icon
                  name={
                    size.sold_out ? 'checkbox-marked' : 'checkbox-blank-outline'
                  }
                  size={22}
                  color={size.sold_out ? 'warning' : 'textSecondary'}
                />
              </Pressable>
            </View>
            {section.kind === 'product' && size.allergens === null && (
              <Badge
                tone="warning"
                icon="help-circle-outline"
                label={t('allergens:undeclared')}
                style={styles.undeclaredBadge}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    paddingVertical: 4,
  },
  priceLine: {alignItems: 'baseline'},
  undeclaredBadge: {marginBottom: 8},
  hiddenPhoto: {opacity: 0.45},
  toggle: {minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 6},
  shrinkingText: {flexShrink: 1},
});
