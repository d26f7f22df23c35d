import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MemberBenefits} from '../../../components/MemberBenefits';
import {StampGrid} from '../../../components/StampGrid';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {StepLayout} from './StepLayout';

interface AccountStepProps {
  onBack: () => void;
  onSignIn: () => void;
  onContinueAsGuest: () => void;
}

export function AccountStep({
  onBack,
  onSignIn,
  onContinueAsGuest,
}: AccountStepProps) {
  const {t} = useTranslation('onboarding');
  const styles = useStyles();

  return (
    <StepLayout
      stepIndex={2}
      illustration={
        <View aria-hidden style={styles.illustration}>
          <Card variant="reward" style={styles.card}>
            <Text variant="cardTitle" allowFontScaling={false}>
              {t('account.sampleCard')}
            </Text>
            <StampGrid stampCount={4} stampsNeeded={5} category="cafe" />
          </Card>
        </View>
      }
      title={t('account.title')}
      message={t('account.message')}
      onBack={onBack}
      footer={
        <>
          <Button
            icon="email-outline"
            label={t('account.signIn')}
            onPress={onSignIn}
          />
          <Button
            variant="plain"
            label={t('account.guest')}
            onPress={onContinueAsGuest}
          />
        </>
      }>
      <MemberBenefits />
    </StepLayout>
  );
}

const useStyles = createStyles(({spacing}) => ({
  illustration: {
    minHeight: 184,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  card: {gap: spacing.md, transform: [{rotate: '-4deg'}]},
}));
