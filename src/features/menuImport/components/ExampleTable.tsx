import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

const ROW_KEYS = ['header', 'firstRow', 'secondRow'] as const;

/** A drawing of a minimal spreadsheet. */
export function ExampleTable() {
  const {t} = useTranslation('menuImport');
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={t('source.example.label')}
      style={styles.table}>
      {ROW_KEYS.map(rowKey => (
        <View
          key={rowKey}
          style={[
            styles.row,
            rowKey === 'header' ? styles.header : styles.body,
          ]}>
          {t(`source.example.${rowKey}`)
            .split('|')
            .map((cell, index) => (
              <Text
                key={index}
                variant={rowKey === 'header' ? 'badge' : 'caption'}
                color={rowKey === 'header' ? 'success' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[styles.cell, index > 0 && styles.laterCell]}>
                {cell}
              </Text>
            ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing, tones}) => ({
  table: {
    overflow: 'hidden',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: {flexDirection: 'row'},
  header: {backgroundColor: tones.success.background},
  body: {borderTopWidth: 1, borderColor: colors.border},
  cell: {flex: 1, paddingLeft: spacing.sm, paddingVertical: 6},
  laterCell: {borderLeftWidth: 1, borderColor: colors.border},
}));
