import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';

const STEPS = [
  {name: 'pledge', icon: 'gift-outline'},
  {name: 'win', icon: 'trophy-outline'},
  {name: 'collect', icon: 'storefront-outline'},
] as const;

/** Explains what a business gives and gets as a season's sponsor. */
export function SponsorshipSteps() {
  const {t} = useTranslation('contestPledges');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card variant="reward" style={styles.card}>
      <Text role="heading" variant="section">
        {t('intro.title')}
      </Text>
      {STEPS.map(({name, icon}) => (
        <View key={name} style={styles.step}>
          {!isTextLarge && (
            <IconTile icon={icon} tone="reward" size={32} isRound />
          )}
          <Text variant="label" weight="regular" style={styles.text}>
            {t(`intro.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
}));
