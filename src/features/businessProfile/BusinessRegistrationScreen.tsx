import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type BusinessProfile,
  registerWrite,
  useRegistrationWrite,
} from '../../api/businesses';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useFormWrite} from '../../components/form/useFormWrite';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {ApiError} from '../../services/ApiError';
import {useApiErrors} from '../../services/useApiErrors';
import {useIsMember} from '../../store/sessionSlice';
import {createId} from '../../utils/ids';
import {ApplicationProgress} from './components/ApplicationProgress';
import {ProfileWizard} from './components/ProfileWizard';

export function BusinessRegistrationScreen({
  navigation,
}: ScreenProps<'BusinessRegistration'>) {
  const {t} = useTranslation(['businessProfile', 'common']);
  const isMember = useIsMember();
  const {failedInput, saveInput: registerBusiness} =
    useFormWrite(registerWrite);
  const [businessId] = useState(failedInput?.businessId ?? createId);
  const [businessName, setBusinessName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {getErrorMessage} = useApiErrors();
  const write = useRegistrationWrite(businessId);
  const status = write?.status ?? 'sent';

  function submitProfile(profile: BusinessProfile) {
    setBusinessName(profile.name);
    return registerBusiness({businessId, profile});
  }

  if (!isMember) {
    return (
      <Screen title={t('registrationTitle')}>
        <SignInPrompt
          icon="storefront-plus-outline"
          message={t('signInMessage')}
        />
      </Screen>
    );
  }
  if (!isSubmitted) {
    return (
      <ProfileWizard
        title={t('registrationTitle')}
        submitLabel={t('submit')}
        audience="owner"
        initialProfile={failedInput?.profile}
        onSubmit={submitProfile}
        onFinish={() => setIsSubmitted(true)}
      />
    );
  }
  return (
    <Screen
      title={t('registrationTitle')}
      footer={
        status === 'sent' && (
          <Button
            label={t('submitted.openConsole')}
            onPress={() => navigation.replace('BusinessConsole', {businessId})}
          />
        )
      }>
      {status === 'pending' && (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('submitted.sendingTitle')}
          message={t('submitted.sendingMessage')}
          secondaryAction={{
            label: t('common:actions.close'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
      {status === 'failed' && write?.error && (
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('submitted.failedTitle')}
          message={t('submitted.failedMessage', {
            cause: getErrorMessage(new ApiError(write.error)),
          })}
          action={{
            label: t('submitted.openPendingWrites'),
            onPress: () => navigation.replace('PendingWrites'),
          }}
        />
      )}
      {status === 'sent' && <ApplicationProgress businessName={businessName} />}
    </Screen>
  );
}
