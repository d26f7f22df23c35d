import {useState} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EditorMenu} from '../../api/menuEditor';
import {deleteItemWrite, saveItemWrite} from '../../api/menuEditorWrites';
import type {MenuItem} from '../../api/menus';
import {useQueuedWrite} from '../../api/queuedWrites';
import {Button} from '../../components/Button';
import {ChipSelectField} from '../../components/form/ChipSelectField';
import {FailedWriteNotice} from '../../components/form/FailedWriteNotice';
import {SwitchField} from '../../components/form/SwitchField';
import {TextField} from '../../components/form/TextField';
import {useFormWrite} from '../../components/form/useFormWrite';
import {useZodForm} from '../../components/form/useZodForm';
import {PhotoField} from '../../components/PhotoField';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {createId} from '../../utils/ids';
import {EditorMenuLoader} from './components/EditorMenuLoader';
import {ItemDetailFields} from './components/ItemDetailFields';
import {SizeListField} from './components/SizeListField';
import {listAffectedComboNames} from './editorMenu';
import {
  buildEditedItem,
  buildItemSchema,
  buildItemValues,
  MAX_TEXT_LENGTH,
} from './itemForm';
import {useBaseVersion} from '../../components/form/useBaseVersion';
import {useConfirmDeletion} from './useConfirmDeletion';
import {useFormExit} from '../../components/form/useFormExit';

type ItemParams = ScreenProps<'MenuItemEditor'>['route']['params'];

/** Returns the section that holds the edited item, or the one that a new item starts in. */
function findSection(menu: EditorMenu, {itemId, sectionId}: ItemParams) {
  return itemId
    ? menu.sections.find(({items}) => items.some(({id}) => id === itemId))
    : (menu.sections.find(({id}) => id === sectionId) ?? menu.sections.at(-1));
}

export function ItemEditorScreen({route}: ScreenProps<'MenuItemEditor'>) {
  const {t} = useTranslation('menuEditor');
  const {params} = route;
  return (
    <EditorMenuLoader
      businessId={params.businessId}
      title={t(params.itemId ? 'item.edit' : 'item.add')}
      hasEntry={menu => Boolean(findSection(menu, params))}>
      {menu => <ItemForm menu={menu} params={params} />}
    </EditorMenuLoader>
  );
}

function ItemForm({menu, params}: {menu: EditorMenu; params: ItemParams}) {
  const {businessId, itemId} = params;
  const {t} = useTranslation(['menuEditor', 'common']);
  const confirmDeletion = useConfirmDeletion();
  const {failedInput, saveInput: saveItem} = useFormWrite(saveItemWrite);
  const deleteItem = useQueuedWrite(deleteItemWrite);
  const [id] = useState(() => itemId ?? failedInput?.item.id ?? createId());
  const savedSection = findSection(menu, params);
  const item = savedSection?.items.find(entry => entry.id === itemId);
  const savedValues = buildItemValues(savedSection, item);
  const version = useBaseVersion(item?.version, {
    ...savedValues,
    photo: item?.photo?.id,
  });
  const failedSection = menu.sections.find(
    section => section.id === failedInput?.sectionId,
  );
  const form = useZodForm(
    buildItemSchema(menu.sections, id),
    failedInput
      ? buildItemValues(failedSection ?? savedSection, failedInput.item)
      : savedValues,
  );
  const {control, formState} = form;
  const exitAfterWrite = useFormExit(formState.isDirty);
  const chosenSectionId = useWatch({control, name: 'sectionId'});
  const kind =
    menu.sections.find(section => section.id === chosenSectionId)?.kind ??
    'product';

  const submitForm = form.handleSubmit(({sectionId, ...values}) =>
    exitAfterWrite(
      saveItem({
        businessId,
        isNew: !itemId,
        sectionId,
        item: buildEditedItem(id, version, values),
      }),
    ),
  );

  async function deleteAfterConfirmation({name, sizes}: MenuItem) {
    const isConfirmed = await confirmDeletion({
      title: t('deleteTitle', {name}),
      message: t('item.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      affectedComboNames: listAffectedComboNames(menu.combos, sizes),
    });
    if (isConfirmed) {
      await exitAfterWrite(deleteItem({businessId, id, name}));
    }
  }

  return (
    <Screen
      title={t(itemId ? 'item.edit' : 'item.add')}
      subtitle={item?.name}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <FailedWriteNotice form={form} />
      <TextField control={control} name="name" label={t('item.name')} />
      {menu.sections.length > 1 && (
        <ChipSelectField
          control={control}
          name="sectionId"
          label={t('item.section')}
          options={menu.sections.map(section => ({
            value: section.id,
            label: section.name,
          }))}
        />
      )}
      <SectionHeader
        title={t(kind === 'product' ? 'size.heading' : 'size.optionHeading')}
      />
      <SizeListField
        form={form}
        isProduct={kind === 'product'}
        combos={menu.combos}
      />

      <SectionHeader title={t('item.details')} />
      <Controller
        control={control}
        name="photo"
        render={({field}) => (
          <PhotoField
            isOptional
            label={t('item.photo')}
            aspectRatio={4 / 3}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        isOptional
        multiline
        minLineCount={2}
        control={control}
        name="description"
        label={t('item.description')}
        characterLimit={MAX_TEXT_LENGTH}
      />
      <ItemDetailFields control={control} kind={kind} />
      <SwitchField
        control={control}
        name="is_active"
        label={t('item.visible')}
      />
      {item && (
        <Button
          variant="plainDestructive"
          icon="trash-can-outline"
          label={t('item.delete')}
          onPress={() => deleteAfterConfirmation(item)}
        />
      )}
    </Screen>
  );
}
