import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportPreview} from '../../../api/menuImports';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {joinDetails} from '../../../utils/text';

export function PreviewRow({row}: {row: ImportPreview['new_rows'][number]}) {
  const {t} = useTranslation(['menuImport', 'allergens', 'menu']);
  const {formatPrice} = useFormatters();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const allergens =
    row.allergens &&
    (row.allergens.map(code => t(`allergens:names.${code}`)).join(', ') ||
      t('preview.noAllergens'));
  const alcohol = row.contains_alcohol && t('menu:containsAlcohol');
  const changedFields = row.changed_fields.map(field => t(`fields.${field}`));

  return (
    <View style={[styles.row, isTextLarge && styles.stackedRow]}>
      <View style={!isTextLarge && styles.texts}>
        <Text weight="semibold">{joinDetails([row.name, row.size])}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([row.section, allergens, alcohol])}
        </Text>
        {changedFields.length > 0 && (
          <Text variant="caption" weight="semibold" color="accent">
            {t('preview.changedFields', {fields: changedFields.join(', ')})}
          </Text>
        )}
      </View>
      <View style={!isTextLarge && styles.prices}>
        <Text variant="cardTitle">{formatPrice(row.price_kurus)}</Text>
        {row.previous_price_kurus !== null && (
          <Text variant="caption" color="textSecondary">
            {t('preview.previousPrice', {
              price: formatPrice(row.previous_price_kurus),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedRow: {flexDirection: 'column', gap: spacing.xs},
  texts: {flex: 1},
  prices: {alignItems: 'flex-end', maxWidth: '50%'},
}));
