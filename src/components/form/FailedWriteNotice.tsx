import {useEffect, useEffectEvent} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../services/ApiError';
import {useApiErrors} from '../../services/useApiErrors';
import type {SerializedApiError} from '../../store/writeQueueSlice';
import {Banner} from '../Banner';
import {useFailedWrite} from './useFormWrite';

/** In a form that corrects a failed write, shows why it failed and marks the refused fields. */
export function FailedWriteNotice<
  Values extends FieldValues,
  Output extends FieldValues,
>({form}: {form: UseFormReturn<Values, unknown, Output>}) {
  const {setFormErrors} = useApiErrors();
  const error = useFailedWrite()?.error;

  // A change of tab mounts the notice again, by when a field may be corrected.
  const markRefusedFields = useEffectEvent(() => {
    if (error && !form.formState.isDirty) {
      setFormErrors(new ApiError(error), form);
      form.clearErrors('root');
      // A touched field is validated as it changes, so its error clears once it is edited.
      error.fields
        .map(({field}) => field as Path<Values>)
        .filter(name => form.getFieldState(name).invalid)
        .forEach(name =>
          form.setValue(name, form.getValues(name), {shouldTouch: true}),
        );
    }
  });
  useEffect(() => markRefusedFields(), []);

  return error ? <RefusalBanner error={error} /> : null;
}

export function RefusalBanner({error}: {error: SerializedApiError}) {
  const {t} = useTranslation('pendingWrites');
  const {getErrorMessage} = useApiErrors();
  return (
    <Banner
      tone="warning"
      title={t('correctionTitle')}
      message={getErrorMessage(new ApiError(error))}
    />
  );
}
