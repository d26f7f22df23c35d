import {useTranslation} from 'react-i18next';
import {useBusinessProfile} from '../../api/businesses';
import {useManagedEvents} from '../../api/managedEvents';
import {useCityClock} from '../../api/useCityClock';
import {RecordLoader} from '../../components/form/RecordLoader';
import {EventForm} from './components/EventForm';
import {FormSourceLoader} from './components/FormSourceLoader';
import {
  buildDuplicateEventValues,
  buildEventValues,
  buildNewEventValues,
} from './eventForm';

/** Serves both consoles. Without a `businessId` it edits a city event. */
export function EventEditorScreen({
  route,
}: ScreenProps<'EventEditor'> | ScreenProps<'AdminEventEditor'>) {
  const {t} = useTranslation('eventManager');
  const {date: today} = useCityClock();
  const businessId =
    route.name === 'EventEditor' ? route.params.businessId : null;
  const {editId, copyId, period = 'current'} = route.params ?? {};
  const query = useManagedEvents(businessId, period);

  return (
    <FormSourceLoader
      title={t('title')}
      query={query}
      editId={editId}
      copyId={copyId}>
      {({record, template}) => {
        if (record) {
          return (
            <EventForm
              businessId={businessId}
              event={record}
              savedValues={buildEventValues(record)}
            />
          );
        }
        if (template) {
          return (
            <EventForm
              businessId={businessId}
              savedValues={buildDuplicateEventValues(template, today)}
            />
          );
        }
        return businessId ? (
          <NewBusinessEventForm businessId={businessId} />
        ) : (
          <EventForm
            businessId={null}
            savedValues={buildNewEventValues(today)}
          />
        );
      }}
    </FormSourceLoader>
  );
}

/** Waits for the business's address. If that fails to load, the location starts empty. */
function NewBusinessEventForm({businessId}: {businessId: string}) {
  const {t} = useTranslation('eventManager');
  const {date: today} = useCityClock();
  const query = useBusinessProfile(businessId);
  return (
    <RecordLoader
      title={t('create')}
      query={query}
      record={query.isLoading ? undefined : businessId}>
      {() => (
        <EventForm
          businessId={businessId}
          savedValues={buildNewEventValues(today, query.data)}
        />
      )}
    </RecordLoader>
  );
}
