import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {EditorMenu} from '../../api/menuEditor';
import {deleteSectionWrite, saveSectionWrite} from '../../api/menuEditorWrites';
import {COURSES, MENU_KINDS, type MenuSection} from '../../api/menus';
import {useQueuedWrite} from '../../api/queuedWrites';
import {Button} from '../../components/Button';
import {ChipSelectField} from '../../components/form/ChipSelectField';
import {FailedWriteNotice} from '../../components/form/FailedWriteNotice';
import {TextField} from '../../components/form/TextField';
import {useFormWrite} from '../../components/form/useFormWrite';
import {useZodForm} from '../../components/form/useZodForm';
import {Screen} from '../../components/Screen';
import {i18n} from '../../i18n/i18n';
import {getSectionVisual} from '../../theme/menuVisuals';
import {createId} from '../../utils/ids';
import {EditorMenuLoader} from './components/EditorMenuLoader';
import {listAffectedComboNames} from './editorMenu';
import {buildNameSchema} from './fieldSchemas';
import {useBaseVersion} from '../../components/form/useBaseVersion';
import {useConfirmDeletion} from './useConfirmDeletion';
import {useFormExit} from '../../components/form/useFormExit';

function buildSectionSchema(otherSections: readonly MenuSection[]) {
  return z.object({
    name: buildNameSchema(80).refine(
      name => otherSections.every(section => section.name !== name),
      {
        error: () => i18n.t('menuEditor:section.nameTaken'),
      },
    ),
    kind: z.enum(MENU_KINDS),
    course: z.enum(COURSES),
  });
}

export function SectionEditorScreen({route}: ScreenProps<'MenuSectionEditor'>) {
  const {t} = useTranslation('menuEditor');
  const {businessId, sectionId} = route.params;
  return (
    <EditorMenuLoader
      businessId={businessId}
      title={t(sectionId ? 'section.edit' : 'section.add')}
      hasEntry={menu =>
        !sectionId || menu.sections.some(({id}) => id === sectionId)
      }>
      {menu => (
        <SectionForm
          businessId={businessId}
          sectionId={sectionId}
          menu={menu}
        />
      )}
    </EditorMenuLoader>
  );
}

interface SectionFormProps {
  businessId: string;
  sectionId?: string;
  menu: EditorMenu;
}

function SectionForm({businessId, sectionId, menu}: SectionFormProps) {
  const {t} = useTranslation(['menuEditor', 'common']);
  const confirmDeletion = useConfirmDeletion();
  const {failedInput, saveInput: saveSection} = useFormWrite(saveSectionWrite);
  const deleteSection = useQueuedWrite(deleteSectionWrite);
  const [id] = useState(
    () => sectionId ?? failedInput?.section.id ?? createId(),
  );
  const section = menu.sections.find(entry => entry.id === sectionId);
  const savedValues = {
    name: section?.name ?? '',
    kind: section?.kind ?? menu.sections.at(-1)?.kind ?? 'product',
    course: section?.course ?? 'main',
  };
  const version = useBaseVersion(section?.version, savedValues);
  const form = useZodForm(
    buildSectionSchema(menu.sections.filter(entry => entry.id !== id)),
    failedInput?.section ?? savedValues,
  );
  const {control, handleSubmit, formState} = form;
  const exitAfterWrite = useFormExit(formState.isDirty);
  const kind = useWatch({control, name: 'kind'});

  const submitForm = handleSubmit(values =>
    exitAfterWrite(
      saveSection({
        businessId,
        isNew: !sectionId,
        section: {
          ...values,
          id,
          version,
          course: values.kind === 'product' ? values.course : 'other',
        },
      }),
    ),
  );

  async function deleteAfterConfirmation({name, items}: MenuSection) {
    const isConfirmed = await confirmDeletion({
      title: t('deleteTitle', {name}),
      message:
        items.length > 0
          ? t('section.deleteMessage', {count: items.length})
          : t('section.deleteEmpty'),
      confirmLabel: t('common:actions.delete'),
      affectedComboNames: listAffectedComboNames(
        menu.combos,
        items.flatMap(item => item.sizes),
      ),
    });
    if (isConfirmed) {
      await exitAfterWrite(deleteSection({businessId, id, name}));
    }
  }

  return (
    <Screen
      title={t(sectionId ? 'section.edit' : 'section.add')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <FailedWriteNotice form={form} />
      <TextField
        control={control}
        name="name"
        label={t('section.name')}
        placeholder={t('section.namePlaceholder')}
        autoFocus={!sectionId}
      />
      <ChipSelectField
        control={control}
        name="kind"
        label={t('section.kind')}
        options={MENU_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
          icon: getSectionVisual({kind: value, course: 'other'}).icon,
        }))}
      />
      {kind === 'product' && (
        <ChipSelectField
          control={control}
          name="course"
          label={t('section.course')}
          hint={t('section.courseHint')}
          options={COURSES.map(value => ({
            value,
            label: t(`courses.${value}`),
            icon: getSectionVisual({kind, course: value}).icon,
          }))}
        />
      )}
      {section && (
        <Button
          variant="plainDestructive"
          icon="trash-can-outline"
          label={t('section.delete')}
          onPress={() => deleteAfterConfirmation(section)}
        />
      )}
    </Screen>
  );
}
