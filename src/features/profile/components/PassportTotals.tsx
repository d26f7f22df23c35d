import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePassport} from '../../../api/passport';
import {Icon} from '../../../components/Icon';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {countPassportTotals} from '../passportTotals';

const TOTAL_NAMES = ['stamps', 'cards', 'rewards'] as const;

/** The member's stamps, cards and rewards. Renders nothing for an empty passport. */
export function PassportTotals() {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const passport = usePassport({isVisible: false}).data;
  const totals = passport && countPassportTotals(passport);
  if (!totals || TOTAL_NAMES.every(name => totals[name] === 0)) {
    return null;
  }

  return (
    <Pressable
      accessibilityHint={t('totals.hint')}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Passport'}, {pop: true})
      }
      style={styles.row}>
      {TOTAL_NAMES.map(name => (
        <View key={name} style={styles.total}>
          <Text variant="figure" color="onImage">
            {formatNumber(totals[name])}
          </Text>
          <Text variant="caption" color="onImage" maxFontSizeMultiplier={1.5}>
            {t(`totals.${name}`, {count: totals[name]})}
          </Text>
        </View>
      ))}
      <Icon name="chevron-right" color="onImage" />
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.heroInset,
  },
  total: {flexGrow: 1},
}));
