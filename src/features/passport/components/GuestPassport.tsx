import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {HeroCard} from '../../../components/HeroCard';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {StampGrid} from '../../../components/StampGrid';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

export function GuestPassport() {
  const {t} = useTranslation(['passport', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Screen headerVariant="large" title={t('title')}>
      <HeroCard>
        <View aria-hidden style={styles.illustration}>
          <Card>
            <StampGrid stampCount={4} stampsNeeded={5} category="cafe" />
          </Card>
        </View>
        <Text role="heading" variant="figure" color="onImage">
          {t('guest.title')}
        </Text>
        <Text color="onImage">{t('guest.message')}</Text>
      </HeroCard>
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

const useStyles = createStyles(({spacing}) => ({
  illustration: {
    marginTop: spacing.md,
    marginBottom: spacing.xl,
    transform: [{rotate: '-3deg'}],
  },
}));
