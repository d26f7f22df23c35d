import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {displayNameSchema, useUpdateAccount} from '../../../api/account';
import {Button} from '../../../components/Button';
import {FormError} from '../../../components/form/FormError';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';
import {useZodForm} from '../../../components/form/useZodForm';
import {Screen} from '../../../components/Screen';
import {useApiErrors} from '../../../services/useApiErrors';
import {StepHeading} from './StepHeading';

const welcomeFormSchema = z.object({
  display_name: displayNameSchema,
  notify_email: z.boolean(),
});

/** Asks a new member for a name and for consent to promotional email. */
export function WelcomeStep({onComplete}: {onComplete: () => void}) {
  const {t} = useTranslation('auth');
  const {setFormErrors} = useApiErrors();
  const updateAccount = useUpdateAccount();
  const form = useZodForm(welcomeFormSchema, {
    display_name: '',
    notify_email: false,
  });

  const submitForm = form.handleSubmit(values =>
    updateAccount(values).then(onComplete, error => setFormErrors(error, form)),
  );

  return (
    <Screen
      title=""
      footer={
        <Button
          label={t('welcome.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <StepHeading
        icon="hand-wave-outline"
        tone="success"
        title={t('welcome.title')}
        intro={t('welcome.intro')}
      />
      <TextField
        control={form.control}
        name="display_name"
        label={t('welcome.nameLabel')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
      />
      <SwitchField
        control={form.control}
        name="notify_email"
        label={t('welcome.consentTitle')}
        hint={t('welcome.consentSubtitle')}
      />
      <FormError control={form.control} />
    </Screen>
  );
}
