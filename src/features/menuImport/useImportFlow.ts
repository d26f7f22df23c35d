import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useApplyImport,
  usePreviewImport,
  useRedetectColumns,
  useUploadImport,
  type ImportField,
  type ImportPreview,
  type ImportSource,
  type ImportTable,
} from '../../api/menuImports';
import {useToast} from '../../components/Toast';
import {usePlatform} from '../../platform/PlatformContext';
import {hasErrorStatus} from '../../services/ApiError';
import {useApiErrors} from '../../services/useApiErrors';
import {
  assignField,
  buildImportOptions,
  findMissingField,
  keepColumnChoices,
  type SectionChoice,
} from './importChoices';

export const IMPORT_STEPS = [
  'source',
  'columns',
  'sections',
  'preview',
] as const;
type ImportStep = (typeof IMPORT_STEPS)[number];

const MAX_FILE_MEGABYTES = 5;

/** The state of one import and the actions that move it between steps. */
export function useImportFlow(businessId: string) {
  const {t} = useTranslation(['menuImport', 'importErrors']);
  const {documentPicker} = usePlatform();
  const {getErrorMessage} = useApiErrors();
  const showToast = useToast();
  const upload = useUploadImport(businessId);
  const redetection = useRedetectColumns(businessId);
  const previewRequest = usePreviewImport(businessId);
  const application = useApplyImport(businessId);

  const [step, setStep] = useState<ImportStep>('source');
  const [pastedText, setPastedText] = useState('');
  const [sourceError, setSourceError] = useState<string>();
  const [table, setTable] = useState<ImportTable | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [sectionChoices, setSectionChoices] = useState<SectionChoice[]>([]);

  function rejectSource(message: string) {
    setSourceError(message);
    setStep('source');
  }

  function handleStepError(error: Error) {
    if (hasErrorStatus(error, 410)) {
      setTable(null);
      rejectSource(getErrorMessage(error));
    } else {
      showToast({message: getErrorMessage(error), tone: 'warning'});
    }
  }

  function uploadSource(source: ImportSource) {
    setSourceError(undefined);
    upload.mutate(source, {
      onSuccess: uploadedTable => {
        setTable(keepColumnChoices(uploadedTable, table));
        setStep('columns');
      },
      onError: error => rejectSource(getErrorMessage(error)),
    });
  }

  async function pickFile() {
    const file = await documentPicker.pickSpreadsheet().catch(() => {
      rejectSource(t('source.unreadableFile'));
    });
    if (!file) {
      return;
    }
    if ((file.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
      rejectSource(
        t('importErrors:errors.table_too_large', {
          max_megabytes: MAX_FILE_MEGABYTES,
        }),
      );
    } else {
      setPastedText('');
      uploadSource({file});
    }
  }

  function submitSource() {
    if (pastedText.trim()) {
      uploadSource({text: pastedText});
    } else if (table) {
      setSourceError(undefined);
      setStep('columns');
    } else {
      pickFile();
    }
  }

  function buildRequest(currentTable: ImportTable) {
    return {
      importId: currentTable.id,
      options: buildImportOptions(currentTable, sectionChoices),
    };
  }

  function loadPreview(currentTable: ImportTable, nextStep: ImportStep) {
    const missingField = findMissingField(currentTable);
    if (missingField) {
      const field = t(`fields.${missingField}`);
      showToast({message: t('columns.missing', {field}), tone: 'warning'});
      return;
    }
    previewRequest.mutate(buildRequest(currentTable), {
      onSuccess: loadedPreview => {
        setPreview(loadedPreview);
        // Without one valid row there is no section to confirm.
        setStep(loadedPreview.sections.length > 0 ? nextStep : 'preview');
      },
      onError: handleStepError,
    });
  }

  function submitStep() {
    if (step === 'source' || !table) {
      submitSource();
    } else if (step === 'columns') {
      loadPreview(table, 'sections');
    } else if (step === 'sections') {
      loadPreview(table, 'preview');
    } else if (preview?.counts.invalid) {
      setStep('source');
    } else {
      application.mutate(buildRequest(table), {onError: handleStepError});
    }
  }

  function showPreviousStep() {
    const hasSections = Boolean(preview?.sections.length);
    if (step === 'preview') {
      setStep(hasSections ? 'sections' : 'columns');
    } else {
      setStep(step === 'sections' ? 'columns' : 'source');
    }
  }

  function redetectColumns(sheetIndex: number, hasHeader?: boolean) {
    if (table) {
      redetection.mutate(
        {importId: table.id, sheetIndex, hasHeader},
        {onSuccess: setTable, onError: handleStepError},
      );
    }
  }

  function chooseField(columnIndex: number, field: ImportField | null) {
    setTable(table && assignField(table, columnIndex, field));
  }

  function chooseSection(choice: SectionChoice) {
    setSectionChoices(choices => [
      ...choices.filter(({name}) => name !== choice.name),
      choice,
    ]);
  }

  return {
    step,
    pastedText,
    sourceError,
    table,
    preview,
    sectionChoices,
    appliedCounts: application.data,
    isBusy: [upload, redetection, previewRequest, application].some(
      request => request.isPending,
    ),
    setPastedText,
    pickFile,
    redetectColumns,
    chooseField,
    chooseSection,
    submitStep,
    showPreviousStep,
  };
}
