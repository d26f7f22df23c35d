import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import {SignInPrompt} from '../../../components/SignInPrompt';
import {StampGrid} from '../../../components/StampGrid';

export function GuestPassport() {
  const {t} = useTranslation('passport');
  return (
    <Screen headerVariant="large" title={t('title')}>
      <Card variant="reward" style={styles.illustration}>
        <StampGrid stampCount={7} stampsNeeded={10} category="cafe" />
      </Card>
      <SignInPrompt
        icon="wallet-giftcard"
        title={t('guest.title')}
        message={t('guest.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    marginTop: 32,
    marginHorizontal: 12,
    transform: [{rotate: '-3deg'}],
  },
});
