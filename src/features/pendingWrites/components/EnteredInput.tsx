import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles} from '../../../theme/createStyles';
import {listEnteredValues} from '../enteredValues';

/** Shows the typed values in a request `body`, so that they can be copied before it is discarded. */
export function EnteredInput({body}: {body: object | undefined}) {
  const {t} = useTranslation('pendingWrites');
  const styles = useStyles();
  const {sharing} = usePlatform();
  const {formatPrice} = useFormatters();
  const rows = listEnteredValues(body).map(({fieldName, value}) => ({
    label: t(`fields.${fieldName}`),
    text:
      fieldName === 'price_kurus' ? formatPrice(Number(value)) : String(value),
  }));
  if (rows.length === 0) {
    return null;
  }

  const shareRows = () =>
    sharing.shareText(
      rows.map(({label, text}) => `${label}: ${text}`).join('\n'),
    );

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text variant="overline" style={styles.title}>
          {t('yourInput')}
        </Text>
        <IconButton
          icon="content-copy"
          label={t('shareInput')}
          onPress={shareRows}
        />
      </View>
      {rows.map(({label, text}, index) => (
        <View key={index}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
}));
