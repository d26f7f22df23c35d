import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useRequestCode} from '../../../api/auth';
import {Button} from '../../../components/Button';
import {FormError} from '../../../components/form/FormError';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {MemberBenefits} from '../../../components/MemberBenefits';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {isTransientError} from '../../../services/ApiError';
import {useApiErrors} from '../../../services/useApiErrors';
import {useAppSelector} from '../../../store/hooks';
import {emailSchema} from '../../../utils/emailSchema';
import {LegalLinks} from './LegalLinks';
import {StepHeading} from './StepHeading';

const emailFormSchema = z.object({email: emailSchema});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onContinueAsGuest: () => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
  onContinueAsGuest,
}: EmailStepProps) {
  const {t} = useTranslation(['auth', 'common']);
  const {setFormErrors} = useApiErrors();
  const requestCode = useRequestCode();
  const form = useZodForm(emailFormSchema, {email: initialEmail});
  const isExpired = useAppSelector(state => state.session.isExpired);
  const isUnreachable = isTransientError(requestCode.error);

  const submitForm = form.handleSubmit(({email}) =>
    requestCode.mutateAsync(email).then(
      () => onCodeSent(email),
      error => setFormErrors(error, form),
    ),
  );

  return (
    <Screen
      title=""
      footer={
        <>
          <Button
            label={t(isUnreachable ? 'common:actions.retry' : 'email.submit')}
            isLoading={requestCode.isPending}
            onPress={submitForm}
          />
          {(isUnreachable || isExpired) && (
            <Button
              variant="secondary"
              label={t('email.continueAsGuest')}
              onPress={onContinueAsGuest}
            />
          )}
        </>
      }>
      {isExpired ? (
        <StepHeading
          icon="account-clock-outline"
          tone="accent"
          title={t('expired.title')}
          intro={t('expired.message')}
        />
      ) : (
        <StepHeading
          icon="stamper"
          tone="reward"
          title={t('email.title')}
          intro={t('email.intro')}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} />
      {!isUnreachable && <OfflineBanner message={t('email.offline')} />}
      {!isExpired && <MemberBenefits />}
      <LegalLinks />
    </Screen>
  );
}
