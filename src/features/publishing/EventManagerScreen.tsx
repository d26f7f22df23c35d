import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  type ManagedEvent,
  useCancelEvent,
  useManagedEvents,
} from '../../api/managedEvents';
import {useMyBusiness} from '../../api/myBusinesses';
import {EmptyState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {ManagedList} from '../../components/ManagedList';
import {PeriodScreen} from './components/PeriodScreen';
import {UnlistedNotice} from './components/UnlistedNotice';
import {usePeriodList} from './usePeriodList';

/** Serves both consoles. Without a `businessId` it lists the city's own events. */
export function EventManagerScreen({
  route,
}: ScreenProps<'EventManager'> | ScreenProps<'AdminEvents'>) {
  const {t} = useTranslation(['eventManager', 'managedList', 'common']);
  const navigation = useNavigation();
  const businessId = route.params?.businessId ?? null;
  const business = useMyBusiness(businessId);
  const cancelEvent = useCancelEvent();
  const {period, setPeriod, openEditor, buildActions} = usePeriodList(source =>
    businessId
      ? navigation.navigate('EventEditor', {businessId, ...source})
      : navigation.navigate('AdminEventEditor', source),
  );
  const query = useManagedEvents(businessId, period);

  function getActions(event: ManagedEvent) {
    return buildActions(event.id, {
      edit: {title: t('common:actions.edit')},
      duplicate: {
        title: t('managedList:duplicate'),
        subtitle: t('duplicateHint'),
      },
      end: {
        icon: 'calendar-remove-outline',
        title: t('cancel.action'),
        confirmation: {
          title: t('cancel.title', {title: event.title}),
          message: t('cancel.message'),
          cancelLabel: t('cancel.keep'),
        },
        onConfirm: () => cancelEvent(event),
      },
    });
  }

  return (
    <PeriodScreen
      title={t(businessId ? 'title' : 'cityTitle')}
      subtitle={business?.name}
      query={query}
      period={period}
      onPeriodChange={setPeriod}
      createAction={{label: t('create'), onPress: () => openEditor()}}>
      <ManagedList
        query={query}
        writeTypePrefix="events."
        notices={businessId && <UnlistedNotice businessId={businessId} />}
        emptyState={
          <EmptyState
            icon="calendar-star"
            title={t(`empty.${period}.title`)}
            message={t(`empty.${period}.message`)}
          />
        }
        getTitle={event => event.title}
        getActions={getActions}
        renderRow={(event, options) => <EventRow event={event} {...options} />}
      />
    </PeriodScreen>
  );
}
