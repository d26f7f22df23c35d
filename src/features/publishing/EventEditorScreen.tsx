import {useTranslation} from 'react-i18next';
import {useBusinessProfile} from '../../api/businesses';
import {useManagedEvents} from '../../api/managedEvents';
import {useCityClock} from '../../api/useCityClock';
import {RecordLoader} from '../../components/form/RecordLoader';
import {EventForm} from './components/EventForm';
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
  const sourceId = editId ?? copyId;

  if (!sourceId) {
    return businessId ? (
      <NewBusinessEventForm businessId={businessId} />
    ) : (
      <EventForm businessId={null} savedValues={buildNewEventValues(today)} />
    );
  }
  return (
    <RecordLoader
      title={t('title')}
      query={query}
      record={query.data?.find(({id}) => id === sourceId)}>
      {source =>
        editId ? (
          <EventForm
            businessId={businessId}
            event={source}
            savedValues={buildEventValues(source)}
          />
        ) : (
          <EventForm
            businessId={businessId}
            savedValues={buildDuplicateEventValues(source, today)}
          />
        )
      }
    </RecordLoader>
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
