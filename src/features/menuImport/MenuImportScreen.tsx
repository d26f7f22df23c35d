import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../components/form/useDiscardGuard';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {SteppedScreen} from '../../components/SteppedScreen';
import {useBackKey} from '../../components/useBackKey';
import {useIsMember} from '../../store/sessionSlice';
import {ColumnsStep} from './components/ColumnsStep';
import {ExportGroup} from './components/ExportGroup';
import {ImportResult} from './components/ImportResult';
import {PreviewStep} from './components/PreviewStep';
import {SectionsStep} from './components/SectionsStep';
import {SourceStep} from './components/SourceStep';
import {IMPORT_STEPS, useImportFlow} from './useImportFlow';

export function MenuImportScreen({route}: ScreenProps<'MenuImport'>) {
  const {businessId} = route.params;
  const {t} = useTranslation('menuImport');
  const isMember = useIsMember();
  const flow = useImportFlow(businessId);
  const {step, table, preview, appliedCounts} = flow;
  useDiscardGuard(!appliedCounts && (table !== null || flow.pastedText !== ''));
  useBackKey(
    step === 'source' || appliedCounts || flow.isBusy
      ? undefined
      : flow.showPreviousStep,
  );

  if (appliedCounts) {
    return <ImportResult businessId={businessId} counts={appliedCounts} />;
  }
  if (!isMember) {
    return (
      <Screen title={t('title')}>
        <SignInPrompt />
      </Screen>
    );
  }

  return (
    <SteppedScreen
      title={t('title')}
      stepIndex={IMPORT_STEPS.indexOf(step)}
      stepCount={IMPORT_STEPS.length}
      stepTitle={t(`${step}.title`)}
      stepDescription={t(`${step}.description`)}
      submitLabel={t(preview?.counts.invalid ? 'preview.fix' : 'preview.apply')}
      isSubmitting={flow.isBusy}
      onNext={flow.submitStep}
      onPrevious={flow.showPreviousStep}>
      <OfflineBanner message={t('offline')} />
      {step === 'source' && (
        <>
          <SourceStep
            pastedText={flow.pastedText}
            error={flow.sourceError}
            isBusy={flow.isBusy}
            onChangePastedText={flow.setPastedText}
            onPickFile={flow.pickFile}
          />
          <ExportGroup businessId={businessId} />
        </>
      )}
      {step === 'columns' && table && (
        <ColumnsStep
          table={table}
          isBusy={flow.isBusy}
          onRedetect={flow.redetectColumns}
          onChooseField={flow.chooseField}
        />
      )}
      {step === 'sections' && preview && (
        <SectionsStep
          sections={preview.sections}
          choices={flow.sectionChoices}
          onChoose={flow.chooseSection}
        />
      )}
      {step === 'preview' && preview && <PreviewStep preview={preview} />}
    </SteppedScreen>
  );
}
