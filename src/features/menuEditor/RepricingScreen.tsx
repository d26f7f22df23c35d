import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type EditorMenu,
  type RepricingPreview,
  type RepricingRule,
  useApplyRepricing,
  usePreviewRepricing,
} from '../../api/menuEditor';
import {Button} from '../../components/Button';
import {FormError} from '../../components/form/FormError';
import {MultiChipSelectField} from '../../components/form/MultiChipSelectField';
import {SwitchField} from '../../components/form/SwitchField';
import {useZodForm} from '../../components/form/useZodForm';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {hasErrorStatus} from '../../services/ApiError';
import {useIsOnline} from '../../services/connectivity';
import {useApiErrors} from '../../services/useApiErrors';
import {createId} from '../../utils/ids';
import {EditorMenuLoader} from './components/EditorMenuLoader';
import {RepricingPreviewView} from './components/RepricingPreviewView';
import {RepricingRuleCard} from './components/RepricingRuleCard';
import {UndoRepricingBanner} from './components/UndoRepricingBanner';
import {repricingSchema} from './repricingForm';

interface PreviewedRule {
  rule: RepricingRule;
  preview: RepricingPreview;
  idempotencyKey: string;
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
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {getErrorMessage, setFormErrors} = useApiErrors();
  const previewRepricing = usePreviewRepricing(businessId);
  const applyRepricing = useApplyRepricing(businessId);
  const [previewed, setPreviewed] = useState<PreviewedRule | null>(null);
  const form = useZodForm(repricingSchema, {
    direction: 'increase',
    percentText: '',
    step_kurus: 500,
    section_ids: menu.sections.map(({id}) => id),
    include_combos: menu.combos.length > 0,
  });
  const {control} = form;

  async function loadPreview(rule: RepricingRule) {
    try {
      const preview = await previewRepricing.mutateAsync(rule);
      setPreviewed({rule, preview, idempotencyKey: createId()});
    } catch (error) {
      setPreviewed(null);
      setFormErrors(error, form);
    }
  }

  async function applyPreview({rule, preview, idempotencyKey}: PreviewedRule) {
    try {
      const {change_count: count} = await applyRepricing.mutateAsync({
        ...rule,
        menu_revision: preview.menu_revision,
        idempotencyKey,
      });
      showToast({tone: 'success', message: t('repricing.applied', {count})});
      navigation.goBack();
    } catch (error) {
      showToast({tone: 'warning', message: getErrorMessage(error)});
      if (hasErrorStatus(error, 409)) {
        await loadPreview(rule);
      }
    }
  }

  if (previewed) {
    return (
      <RepricingPreviewView
        percent={previewed.rule.percent}
        changes={previewed.preview.changes}
        isApplying={applyRepricing.isPending || previewRepricing.isPending}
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
