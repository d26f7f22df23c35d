import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeroCard} from '../../../components/HeroCard';
import {InlineIcon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

const GUARANTEES = [
  {name: 'allergens', icon: 'cellphone-lock'},
  {name: 'location', icon: 'map-marker-off-outline'},
  {name: 'email', icon: 'email-lock-outline'},
] as const;

/** Lists the data that the server or the businesses never get. */
export function PrivacyGuarantees() {
  const {t} = useTranslation('privacy');
  const styles = useStyles();
  return (
    <HeroCard watermark="shield-lock" style={styles.card}>
      <Text role="heading" variant="figure" color="onImage">
        {t('guarantees.title')}
      </Text>
      {GUARANTEES.map(({name, icon}) => (
        <View key={name} style={styles.row}>
          <InlineIcon name={icon} size={22} color="onImage" />
          <Text color="onImage" style={styles.text}>
            {t(`guarantees.${name}`)}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
}));
