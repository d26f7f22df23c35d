import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/account';
import {useVerifyCode} from '../../../api/auth';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/form/Field';
import {Screen} from '../../../components/Screen';
import {useBackKey} from '../../../components/useBackKey';
import {ApiError, isTransientError} from '../../../services/ApiError';
import {useApiErrors} from '../../../services/useApiErrors';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendCodeButton} from './ResendCodeButton';
import {StepHeading} from './StepHeading';

const UNUSABLE_CODE_ERRORS = ['code_expired', 'too_many_attempts'];

interface CodeStepProps {
  email: string;
  onSignedIn: (account: Account) => void;
  onChangeEmail: () => void;
}

export function CodeStep({email, onSignedIn, onChangeEmail}: CodeStepProps) {
  const {t} = useTranslation(['auth', 'common']);
  const {getErrorMessage} = useApiErrors();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const {error} = verifyCode;
  const isBusy = verifyCode.isPending || verifyCode.isSuccess;
  useBackKey(onChangeEmail);

  function submitCode(completeCode: string) {
    verifyCode.mutate(
      {email, code: completeCode},
      {
        onSuccess: account => onSignedIn(account),
        onError: failure => {
          if (!isTransientError(failure)) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    if (isBusy || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      title=""
      onBack={onChangeEmail}
      footer={
        <Button
          label={t(
            isTransientError(error)
              ? 'common:actions.retry'
              : 'common:actions.signIn',
          )}
          disabled={code.length < CODE_LENGTH}
          isLoading={isBusy}
          onPress={() => submitCode(code)}
        />
      }>
      <StepHeading
        icon="email-fast-outline"
        tone="accent"
        title={t('code.title')}
        intro={t('code.intro', {email})}
      />
      <Field
        label={t('code.label')}
        error={error ? getErrorMessage(error) : undefined}>
        <CodeInput
          label={t('code.label')}
          value={code}
          isInvalid={error !== null && code === ''}
          onChange={changeCode}
        />
      </Field>
      <ResendCodeButton
        email={email}
        isCodeUnusable={
          error instanceof ApiError && UNUSABLE_CODE_ERRORS.includes(error.code)
        }
        onResent={() => {
          setCode('');
          verifyCode.reset();
        }}
      />
      <Button
        variant="plain"
        label={t('code.changeEmail')}
        onPress={onChangeEmail}
      />
    </Screen>
  );
}
