import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type ManagedCampaign,
  saveCampaignWrite,
} from '../../../api/managedCampaigns';
import {useCityClock} from '../../../api/useCityClock';
import {useMyBusiness} from '../../../api/myBusinesses';
import {Button} from '../../../components/Button';
import {CampaignRow} from '../../../components/CampaignRow';
import {ControlledPhotoField} from '../../../components/form/ControlledPhotoField';
import {DateField} from '../../../components/form/DateField';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FailedWriteNotice} from '../../../components/form/FailedWriteNotice';
import {Field} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';
import {useBaseVersion} from '../../../components/form/useBaseVersion';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {createId} from '../../../utils/ids';
import {
  buildCampaignContent,
  buildCampaignSchema,
  buildCampaignValues,
  buildNewCampaignValues,
  MAX_BODY_LENGTH,
} from '../campaignForm';

interface CampaignFormProps {
  businessId: string;
  /** The campaign to edit. */
  campaign?: ManagedCampaign;
  /** The campaign whose content a new one starts with. */
  template?: ManagedCampaign;
}

export function CampaignForm({
  businessId,
  campaign,
  template,
}: CampaignFormProps) {
  const {t} = useTranslation(['campaignManager', 'managedList', 'common']);
  const {date: today, timeZone} = useCityClock();
  const business = useMyBusiness(businessId);
  const {failedInput, saveInput: saveCampaign} =
    useFormWrite(saveCampaignWrite);
  const [id] = useState(campaign?.id ?? failedInput?.campaign.id ?? createId);
  const savedValues = campaign
    ? buildCampaignValues(campaign)
    : buildNewCampaignValues(today, template);
  const version = useBaseVersion(campaign?.version, {
    ...savedValues,
    photo: savedValues.photo?.id,
  });
  const form = useZodForm(
    buildCampaignSchema(timeZone),
    failedInput ? buildCampaignValues(failedInput.campaign) : savedValues,
  );
  const {control, formState} = form;
  const exitAfterWrite = useFormExit(formState.isDirty);
  const draft = buildCampaignContent(form.watch());
  const newLabel =
    draft.status === 'scheduled' ? t('schedule') : t('common:actions.publish');

  const submitForm = form.handleSubmit(values =>
    exitAfterWrite(
      saveCampaign({
        businessId,
        isNew: !campaign,
        campaign: {...buildCampaignContent(values), id, version},
      }),
    ),
  );

  return (
    <Screen
      title={t(campaign ? 'edit' : 'create')}
      subtitle={business?.name}
      footer={
        <Button
          label={campaign ? t('common:actions.save') : newLabel}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }>
      <OfflineBanner />
      <FailedWriteNotice form={form} />
      {business && (
        <Field label={t('managedList:preview')}>
          <CampaignRow
            campaign={{
              ...draft,
              id,
              title: draft.title.trim() || t('fields.titlePlaceholder'),
              venue: business,
            }}
            onPress={() => form.setFocus('title')}
          />
        </Field>
      )}
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="body"
        label={t('fields.body')}
        hint={t('fields.bodyHint')}
        characterLimit={MAX_BODY_LENGTH}
        isOptional
        multiline
      />
      {campaign?.status !== 'active' && (
        <DateTimeField
          control={control}
          name="starts_at"
          label={t('fields.start')}
          hint={t('fields.startHint')}
          timeZone={timeZone}
          minimumDate={today}
          isOptional
        />
      )}
      <DateField
        control={control}
        name="last_day"
        label={t('fields.lastDay')}
        hint={t('fields.lastDayHint')}
        timeZone={timeZone}
        minimumDate={today}
      />
      <ControlledPhotoField
        control={control}
        name="photo"
        label={t('managedList:photo')}
        isOptional
      />
    </Screen>
  );
}
