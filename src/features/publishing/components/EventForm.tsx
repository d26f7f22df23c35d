import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type ManagedEvent, saveEventWrite} from '../../../api/managedEvents';
import {useTimeZone} from '../../../api/useCityClock';
import {Banner} from '../../../components/Banner';
import {SectionedForm} from '../../../components/form/SectionedForm';
import {useBaseVersion} from '../../../components/form/useBaseVersion';
import {useFormExit} from '../../../components/form/useFormExit';
import {useFormWrite} from '../../../components/form/useFormWrite';
import {useZodForm} from '../../../components/form/useZodForm';
import {createId} from '../../../utils/ids';
import {
  buildEventContent,
  buildEventSchema,
  buildEventValues,
  type EventValues,
  type ValidEventValues,
} from '../eventForm';
import {
  EventDetailFields,
  EventLocationFields,
  EventScheduleFields,
} from './EventFields';
import {EventPreview} from './EventPreview';

interface EventFormProps {
  /** Null for a city event. */
  businessId: string | null;
  /** The event to edit. */
  event?: ManagedEvent;
  savedValues: Partial<EventValues>;
}

export function EventForm({businessId, event, savedValues}: EventFormProps) {
  const {t} = useTranslation(['eventManager', 'common']);
  const timeZone = useTimeZone();
  const {failedInput, saveInput: saveEvent} = useFormWrite(saveEventWrite);
  const [id] = useState(event?.id ?? failedInput?.event.id ?? createId);
  const version = useBaseVersion(event?.version, {
    ...savedValues,
    photo: savedValues.photo?.id,
  });
  const form = useZodForm(
    buildEventSchema(timeZone),
    failedInput ? buildEventValues(failedInput.event) : savedValues,
  );
  const {control} = form;
  const exitAfterWrite = useFormExit(form.formState.isDirty);
  const moveNotice = event && (
    <Banner tone="neutral" icon="bell-outline" message={t('moveNotice')} />
  );

  function buildEvent(values: ValidEventValues): ManagedEvent {
    return {
      ...buildEventContent(values, timeZone),
      id,
      version,
      business_id: businessId,
    };
  }

  return (
    <SectionedForm
      form={form}
      title={t(event ? 'edit' : 'create')}
      layout={event ? 'tabs' : 'steps'}
      sections={[
        {
          label: t('sections.details'),
          stepTitle: t('steps.details'),
          fieldNames: ['title', 'type', 'description', 'photo'],
          content: <EventDetailFields control={control} />,
        },
        {
          label: t('sections.schedule'),
          stepTitle: t('steps.schedule'),
          fieldNames: ['schedule.startDate', 'schedule.endDate'],
          content: (
            <>
              <EventScheduleFields control={control} />
              {moveNotice}
            </>
          ),
        },
        {
          label: t('sections.location'),
          stepTitle: t('steps.location'),
          fieldNames: ['venue_name', 'address', 'location'],
          content: (
            <>
              <EventLocationFields control={control} />
              {moveNotice}
            </>
          ),
        },
      ]}
      renderPreview={values => <EventPreview event={buildEvent(values)} />}
      action={{
        label: t(event ? 'common:actions.save' : 'common:actions.publish'),
        onSubmit: values =>
          exitAfterWrite(saveEvent({event: buildEvent(values), isNew: !event})),
      }}
    />
  );
}
