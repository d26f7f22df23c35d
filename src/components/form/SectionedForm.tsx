import {type ReactNode, useCallback, useState} from 'react';
import {
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  FormProvider,
  get,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {OfflineBanner} from '../OfflineBanner';
import {Screen} from '../Screen';
import {SteppedScreen} from '../SteppedScreen';
import {TabStrip} from '../TabStrip';
import {useBackKey} from '../useBackKey';
import {FailedWriteNotice} from './FailedWriteNotice';
import {useFailedWrite} from './useFormWrite';

export interface FormSection<Values extends FieldValues> {
  /** Names the tab. */
  label: string;
  /** Heads the step. Default: `label`. */
  stepTitle?: string;
  stepDescription?: string;
  fieldNames: readonly FieldPath<Values>[];
  content: ReactNode;
}

interface SubmitAction<Output> {
  label: string;
  onSubmit: (values: Output) => unknown;
}

interface SectionedFormProps<
  Values extends FieldValues,
  Output extends FieldValues,
> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  /** `steps` leads through a new record; `tabs` reaches any field at once, and is always used to correct a failed write. */
  layout: 'steps' | 'tabs';
  sections: readonly FormSection<Values>[];
  /** The last section, shown once the form is valid. `showFirstSection` is for a tap on a card. */
  renderPreview: (values: Output, showFirstSection: () => void) => ReactNode;
  action: SubmitAction<Output>;
  /** For the `tabs` layout only. */
  secondaryAction?: SubmitAction<Output>;
  /** For the `tabs` layout only. */
  subtitle?: string;
  initialSectionIndex?: number;
}

/** A long form's screen. A failed submit opens the first section that has an error. */
export function SectionedForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  form,
  title,
  layout,
  sections,
  renderPreview,
  action,
  secondaryAction,
  subtitle,
  initialSectionIndex = 0,
}: SectionedFormProps<Values, Output>) {
  const {t} = useTranslation('managedList');
  const [sectionIndex, setSectionIndex] = useState(initialSectionIndex);
  const [previewValues, setPreviewValues] = useState<Output>();
  const {isSubmitting} = form.formState;
  const isCorrection = useFailedWrite() !== undefined;
  const isStepped = layout === 'steps' && !isCorrection;
  const section = sections[sectionIndex];
  const content = (
    <FormProvider key={sectionIndex} {...form}>
      {section
        ? section.content
        : previewValues &&
          renderPreview(previewValues, () => setSectionIndex(0))}
    </FormProvider>
  );

  const showPreviousSection = useCallback(
    () => setSectionIndex(index => index - 1),
    [],
  );
  useBackKey(isStepped && sectionIndex > 0 ? showPreviousSection : undefined);

  function showInvalidSection(errors: FieldErrors<Values>) {
    const invalidIndex = sections.findIndex(({fieldNames}) =>
      fieldNames.some(name => get(errors, name)),
    );
    setSectionIndex(Math.max(invalidIndex, 0));
  }

  function submitForm({onSubmit}: SubmitAction<Output>) {
    return form.handleSubmit(onSubmit, showInvalidSection)();
  }

  async function showSection(index: number) {
    if (index < sections.length) {
      setSectionIndex(index);
      return;
    }
    await form.handleSubmit(values => {
      setPreviewValues(values);
      setSectionIndex(index);
    }, showInvalidSection)();
  }

  async function completeStep() {
    if (!section) {
      await submitForm(action);
      return;
    }
    // A touched field is validated as it changes, so its error clears once it is corrected.
    section.fieldNames.forEach(name =>
      form.setValue(name, form.getValues(name), {shouldTouch: true}),
    );
    if (await form.trigger(section.fieldNames, {shouldFocus: true})) {
      await showSection(sectionIndex + 1);
    }
  }

  if (isStepped) {
    return (
      <SteppedScreen
        title={title}
        stepIndex={sectionIndex}
        stepCount={sections.length + 1}
        stepTitle={
          section ? (section.stepTitle ?? section.label) : t('previewStep')
        }
        stepDescription={section?.stepDescription}
        submitLabel={action.label}
        isSubmitting={isSubmitting}
        onNext={completeStep}
        onPrevious={showPreviousSection}>
        {content}
      </SteppedScreen>
    );
  }

  const tabLabels = [...sections.map(({label}) => label), t('preview')];
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scrollKey={sectionIndex}
      toolbar={
        <TabStrip
          options={tabLabels.map((label, index) => ({
            value: String(index),
            label,
          }))}
          value={String(sectionIndex)}
          onChange={value => showSection(Number(value))}
        />
      }
      footer={
        <ButtonRow>
          {secondaryAction && (
            <Button
              label={secondaryAction.label}
              variant="secondary"
              disabled={isSubmitting}
              onPress={() => submitForm(secondaryAction)}
            />
          )}
          <Button
            label={action.label}
            isLoading={isSubmitting}
            onPress={() => submitForm(action)}
          />
        </ButtonRow>
      }>
      <OfflineBanner />
      <FailedWriteNotice form={form} />
      {content}
    </Screen>
  );
}
