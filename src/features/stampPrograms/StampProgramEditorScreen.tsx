import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  type StampProgram,
  type StampProgramList,
  createProgramWrite,
  useStampPrograms,
  updateProgramWrite,
} from '../../api/stampPrograms';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FailedWriteNotice} from '../../components/form/FailedWriteNotice';
import {RecordLoader} from '../../components/form/RecordLoader';
import {TextField} from '../../components/form/TextField';
import {useFormExit} from '../../components/form/useFormExit';
import {useFormWrite} from '../../components/form/useFormWrite';
import {useZodForm} from '../../components/form/useZodForm';
import {ListRow} from '../../components/ListRow';
import {QuantityStepper} from '../../components/QuantityStepper';
import {Screen} from '../../components/Screen';
import {StampCardTile} from '../../components/StampCardTile';
import {Text} from '../../components/Text';
import {VenuePhoto} from '../../components/VenuePhoto';
import {createId} from '../../utils/ids';

const MIN_STAMPS_NEEDED = 3;
const MAX_STAMPS_NEEDED = 20;
const DEFAULT_STAMPS_NEEDED = 6;
const PREVIEW_STAMP_COUNT = 2;

const programSchema = z.object({
  name: z.string().trim().min(1).max(40),
  reward: z.string().trim().min(1).max(80),
  stamps_needed: z.number().int().min(MIN_STAMPS_NEEDED).max(MAX_STAMPS_NEEDED),
});

export function StampProgramEditorScreen({
  route,
}: ScreenProps<'StampProgramEditor'>) {
  const {t} = useTranslation('stampPrograms');
  const {businessId, programId} = route.params;
  const programsQuery = useStampPrograms(businessId);
  const list = programsQuery.data;
  const isFound = !programId || list?.programs.some(({id}) => id === programId);

  return (
    <RecordLoader
      title={t('title')}
      query={programsQuery}
      record={isFound ? list : undefined}>
      {({venue, programs}) => (
        <ProgramForm
          venue={venue}
          program={programs.find(({id}) => id === programId)}
        />
      )}
    </RecordLoader>
  );
}

interface ProgramFormProps {
  venue: StampProgramList['venue'];
  program: StampProgram | undefined;
}

function ProgramForm({venue, program}: ProgramFormProps) {
  const {t} = useTranslation(['stampPrograms', 'common']);
  const creation = useFormWrite(createProgramWrite);
  const update = useFormWrite(updateProgramWrite);
  const startingTerms = creation.failedInput ?? update.failedInput ?? program;
  // The edit is based on the version that filled the form, not on a later refetch.
  const [baseProgram] = useState(program);
  const form = useZodForm(programSchema, {
    name: startingTerms?.name ?? '',
    reward: startingTerms?.reward ?? '',
    stamps_needed: startingTerms?.stamps_needed ?? DEFAULT_STAMPS_NEEDED,
  });
  const {control, formState} = form;
  const [reward, stampsNeeded] = useWatch({
    control,
    name: ['reward', 'stamps_needed'],
  });
  const exitAfterWrite = useFormExit(formState.isDirty);

  const saveProgram = form.handleSubmit(terms => {
    const businessId = venue.id;
    return exitAfterWrite(
      baseProgram
        ? update.saveInput({
            ...terms,
            businessId,
            id: baseProgram.id,
            version: baseProgram.version,
          })
        : creation.saveInput({
            ...terms,
            businessId,
            id: creation.failedInput?.id ?? createId(),
          }),
    );
  });

  return (
    <Screen
      title={t(baseProgram ? 'form.editTitle' : 'create')}
      subtitle={venue.name}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={saveProgram}
        />
      }>
      <FailedWriteNotice form={form} />
      <Text variant="overline">{t('form.preview')}</Text>
      <StampCardTile
        variant="reward"
        title={venue.name}
        category={venue.category}
        leading={<VenuePhoto venue={venue} size={40} />}
        card={{
          reward: reward.trim() || t('form.rewardPlaceholder'),
          stamps_needed: stampsNeeded,
          stamp_count: PREVIEW_STAMP_COUNT,
        }}
      />
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      <TextField
        control={control}
        name="reward"
        label={t('form.reward')}
        placeholder={t('form.rewardPlaceholder')}
      />
      <Card padding="none">
        <ListRow
          title={t('form.stampsNeeded')}
          subtitle={t('form.stampsHint')}
          action={
            <QuantityStepper
              name={t('form.stamp')}
              value={stampsNeeded}
              min={MIN_STAMPS_NEEDED}
              max={MAX_STAMPS_NEEDED}
              onChange={value =>
                form.setValue('stamps_needed', value, {shouldDirty: true})
              }
            />
          }
        />
      </Card>
      {baseProgram && <Banner tone="neutral" message={t('form.termsNote')} />}
    </Screen>
  );
}
