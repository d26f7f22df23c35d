import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EditorMenu} from '../../api/menuEditor';
import {
  applyRepricingWrite,
  getRepricedVersions,
  type RepricingPreview,
  type RepricingRule,
  usePreviewRepricing,
} from '../../api/repricing';
import {Button} from '../../components/Button';
import {FailedWriteNotice} from '../../components/form/FailedWriteNotice';
import {FormError} from '../../components/form/FormError';
import {MultiChipSelectField} from '../../components/form/MultiChipSelectField';
import {SwitchField} from '../../components/form/SwitchField';
import {useFormExit} from '../../components/form/useFormExit';
import {useFormWrite} from '../../components/form/useFormWrite';
import {useZodForm} from '../../components/form/useZodForm';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {useDeliveryToast} from '../../components/useDeliveryToast';
import {useIsOnline} from '../../services/connectivity';
import {getServerNow} from '../../services/serverClock';
import {useApiErrors} from '../../services/useApiErrors';
import {createId} from '../../utils/ids';
import {EditorMenuLoader} from './components/EditorMenuLoader';
import {RepricingPreviewView} from './components/RepricingPreviewView';
import {RepricingRuleCard} from './components/RepricingRuleCard';
import {UndoRepricingBanner} from './components/UndoRepricingBanner';
import {buildRepricingValues, repricingSchema} from './repricingForm';

interface PreviewedRule {
  rule: RepricingRule;
  preview: RepricingPreview;
}

export function RepricingScreen({route}: ScreenProps<'Repricing'>) {
  const {t} = useTranslation('menuEditor');
  const {businessId} = route.params;
  return (
    <EditorMenuLoader businessId={businessId} title={t('repricing.title')}>
      {menu => <RepricingFlow businessId={businessId} menu={menu} />}
    </EditorMenuLoader>
  );
}

function RepricingFlow({
  businessId,
  menu,
}: {
  businessId: string;
  menu: EditorMenu;
}) {
  const {t} = useTranslation('menuEditor');
  const isOnline = useIsOnline();
  const {setFormErrors} = useApiErrors();
  const previewRepricing = usePreviewRepricing(businessId);
  const {failedInput, saveInput: applyRepricing} =
    useFormWrite(applyRepricingWrite);
  const [repricingId] = useState(failedInput?.id ?? createId);
  const [previewed, setPreviewed] = useState<PreviewedRule | null>(null);
  const [isApplying, setIsApplying] = useState(false);
  const showDeliveryToast = useDeliveryToast(
    t('repricing.applied', {count: previewed?.preview.changes.length ?? 0}),
  );
  const leaveAfter = useFormExit(false);
  const form = useZodForm(
    repricingSchema,
    buildRepricingValues(menu, failedInput?.rule),
  );
  const {control} = form;

  async function loadPreview(rule: RepricingRule) {
    try {
      setPreviewed({rule, preview: await previewRepricing.mutateAsync(rule)});
    } catch (error) {
      setFormErrors(error, form);
    }
  }

  async function applyPreview({rule, preview}: PreviewedRule) {
    const createdAt = getServerNow().toISOString();
    const baseVersions = getRepricedVersions(menu, preview);
    setIsApplying(true);
    await leaveAfter(
      applyRepricing(
        {businessId, id: repricingId, createdAt, rule, preview, baseVersions},
        showDeliveryToast,
      ),
    );
    setIsApplying(false);
  }

  if (previewed) {
    return (
      <RepricingPreviewView
        percent={previewed.rule.percent}
        changes={previewed.preview.changes}
        isApplying={isApplying}
        onApply={() => applyPreview(previewed)}
        onAdjust={() => setPreviewed(null)}
      />
    );
  }

  return (
    <Screen
      title={t('repricing.title')}
      subtitle={t('repricing.subtitle')}
      footer={
        <Button
          label={t('repricing.preview')}
          disabled={!isOnline}
          isLoading={previewRepricing.isPending}
          onPress={form.handleSubmit(loadPreview)}
        />
      }>
      <OfflineBanner message={t('repricing.needsConnection')} />
      <FailedWriteNotice form={form} />
      <FormError control={control} />
      {menu.undoable_repricing && (
        <UndoRepricingBanner
          businessId={businessId}
          repricing={menu.undoable_repricing}
        />
      )}
      <RepricingRuleCard form={form} />
      <MultiChipSelectField
        control={control}
        name="section_ids"
        label={t('repricing.sections')}
        options={menu.sections.map(({id, name}) => ({value: id, label: name}))}
      />
      {menu.combos.length > 0 && (
        <SwitchField
          control={control}
          name="include_combos"
          label={t('repricing.includeCombos')}
        />
      )}
    </Screen>
  );
}
