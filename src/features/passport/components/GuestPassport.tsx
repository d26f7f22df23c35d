import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {StampGrid} from '../../../components/StampGrid';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';

export function GuestPassport() {
  const {t} = useTranslation(['passport', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();

  return (
    <Screen headerVariant="large" title={t('title')}>
      <View style={styles.hero}>
        <Gradient
          colors={gradients.passport}
          start={{x: 0, y: 0}}
          end={{x: 1, y: 1}}
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden style={styles.illustration}>
          <Card>
            <StampGrid stampCount={4} stampsNeeded={5} category="cafe" />
          </Card>
        </View>
        <Text role="heading" variant="figure" color="onImage">
          {t('guest.title')}
        </Text>
        <Text color="onImage">{t('guest.message')}</Text>
      </View>
      <Button
        label={t('common:actions.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <ListGroup title={t('guest.stepsTitle')}>
        <ListRow icon="qrcode" title={t('guest.showCode')} />
        <ListRow
          icon="stamper"
          tone="reward"
          title={t('guest.collectStamps')}
        />
        <ListRow
          icon="gift-outline"
          tone="success"
          title={t('guest.redeemReward')}
        />
      </ListGroup>
    </Screen>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  hero: {
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.accentFill,
  },
  illustration: {
    marginTop: spacing.md,
    marginBottom: spacing.xl,
    transform: [{rotate: '-3deg'}],
  },
}));
