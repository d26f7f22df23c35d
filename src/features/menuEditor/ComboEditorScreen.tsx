import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EditorMenu} from '../../api/menuEditor';
import {deleteComboWrite, saveComboWrite} from '../../api/menuEditorWrites';
import {useQueuedWrite} from '../../api/queuedWrites';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {FailedWriteNotice} from '../../components/form/FailedWriteNotice';
import {PriceField} from '../../components/form/PriceField';
import {StepperField} from '../../components/form/StepperField';
import {TextField} from '../../components/form/TextField';
import {useFormWrite} from '../../components/form/useFormWrite';
import {useZodForm} from '../../components/form/useZodForm';
import {Screen} from '../../components/Screen';
import {createId} from '../../utils/ids';
import {formatSizeName} from '../../utils/menuEntries';
import {buildComboValues, comboSchema, resolveLines} from './comboForm';
import {ComboLinesField} from './components/ComboLinesField';
import {EditorMenuLoader} from './components/EditorMenuLoader';
import {formatComboLines, listProductSizes} from './editorMenu';
import {MAX_SERVING_COUNT} from './fieldSchemas';
import {useBaseVersion} from '../../components/form/useBaseVersion';
import {useFormExit} from '../../components/form/useFormExit';

export function ComboEditorScreen({route}: ScreenProps<'ComboEditor'>) {
  const {t} = useTranslation('menuEditor');
  const {businessId, comboId} = route.params;
  return (
    <EditorMenuLoader
      businessId={businessId}
      title={t(comboId ? 'combo.edit' : 'combo.add')}
      hasEntry={menu => !comboId || menu.combos.some(({id}) => id === comboId)}>
      {menu => (
        <ComboForm businessId={businessId} comboId={comboId} menu={menu} />
      )}
    </EditorMenuLoader>
  );
}

interface ComboFormProps {
  businessId: string;
  comboId?: string;
  menu: EditorMenu;
}

function ComboForm({businessId, comboId, menu}: ComboFormProps) {
  const {t} = useTranslation(['menuEditor', 'common']);
  const confirm = useConfirm();
  const {failedInput, saveInput: saveCombo} = useFormWrite(saveComboWrite);
  const deleteCombo = useQueuedWrite(deleteComboWrite);
  const [id] = useState(() => comboId ?? failedInput?.combo.id ?? createId());
  const combo = menu.combos.find(entry => entry.id === comboId);
  const version = useBaseVersion(combo?.version, buildComboValues(combo));
  const startingCombo = failedInput?.combo ?? combo;
  const form = useZodForm(comboSchema, buildComboValues(startingCombo));
  const {control, handleSubmit, formState} = form;
  const exitAfterWrite = useFormExit(formState.isDirty);
  const products = listProductSizes(menu);
  const deletedLines = (startingCombo?.lines ?? []).filter(line =>
    products.every(({size}) => size.id !== line.size_id),
  );

  const submitForm = handleSubmit(values => {
    const parts = resolveLines(values.lines, products);
    const lines = parts.map(({item, size, quantity}) => ({
      size_id: size.id,
      item_name: item.name,
      size_label: size.label,
      quantity,
    }));
    return exitAfterWrite(
      saveCombo({
        businessId,
        isNew: !comboId,
        itemIds: parts.map(({item}) => item.id),
        combo: {...values, id, version, lines},
      }),
    );
  });

  async function deleteAfterConfirmation() {
    if (!combo) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('deleteTitle', {name: combo.name}),
      message: t('combo.deleteMessage'),
      items: formatComboLines(combo),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await exitAfterWrite(deleteCombo({businessId, id, name: combo.name}));
    }
  }

  return (
    <Screen
      title={t(comboId ? 'combo.edit' : 'combo.add')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <FailedWriteNotice form={form} />
      {deletedLines.map((line, index) => (
        <Banner
          key={index}
          tone="warning"
          message={t('combo.deletedLine', {
            name: formatSizeName(line.item_name, line.size_label),
          })}
        />
      ))}
      <TextField
        control={control}
        name="name"
        label={t('combo.name')}
        placeholder={t('combo.namePlaceholder')}
      />
      <Controller
        control={control}
        name="lines"
        render={({field, fieldState}) => (
          <ComboLinesField
            products={products}
            lines={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <PriceField
        control={control}
        name="price_kurus"
        label={t('combo.price')}
      />
      <StepperField
        control={control}
        name="serving_count"
        label={t('size.servingCount')}
        unitName={t('size.serving')}
        max={MAX_SERVING_COUNT}
      />
      {combo && (
        <Button
          variant="plainDestructive"
          icon="trash-can-outline"
          label={t('combo.delete')}
          onPress={deleteAfterConfirmation}
        />
      )}
    </Screen>
  );
}
