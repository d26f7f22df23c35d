import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListPeriod} from '../../api/listUpdates';
import {
  type ManagedEvent,
  useCancelEvent,
  useManagedEvents,
} from '../../api/managedEvents';
import type {SheetAction} from '../../components/ActionSheet';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {ManagedList} from '../../components/ManagedList';
import {PeriodScreen} from './components/PeriodScreen';
import {UnlistedNotice} from './components/UnlistedNotice';
import {useMyBusiness} from './useMyBusiness';

/** Serves both consoles. Without a `businessId` it lists the city's own events. */
export function EventManagerScreen({
  route,
}: ScreenProps<'EventManager'> | ScreenProps<'AdminEvents'>) {
  const {t} = useTranslation(['eventManager', 'managedList', 'common']);
  const navigation = useNavigation();
  const businessId = route.params?.businessId ?? null;
  const business = useMyBusiness(businessId);
  const confirm = useConfirm();
  const cancelEvent = useCancelEvent();
  const [period, setPeriod] = useState<ListPeriod>('current');
  const query = useManagedEvents(businessId, period);

  function openEditor(
    source?: {editId: string} | {copyId: string; period: ListPeriod},
  ) {
    setPeriod('current');
    if (businessId) {
      navigation.navigate('EventEditor', {businessId, ...source});
    } else {
      navigation.navigate('AdminEventEditor', source);
    }
  }

  async function confirmCancellation(event: ManagedEvent) {
    const isConfirmed = await confirm({
      title: t('cancel.title', {title: event.title}),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelEvent(event);
    }
  }

  function getActions(event: ManagedEvent): SheetAction[] {
    const duplicateAction: SheetAction = {
      icon: 'content-copy',
      title: t('managedList:duplicate'),
      subtitle: t('duplicateHint'),
      onPress: () => openEditor({copyId: event.id, period}),
    };
    if (period === 'past') {
      return [duplicateAction];
    }
    return [
      {
        icon: 'pencil-outline',
        title: t('common:actions.edit'),
        onPress: () => openEditor({editId: event.id}),
      },
      duplicateAction,
      {
        icon: 'calendar-remove-outline',
        title: t('cancel.action'),
        isDestructive: true,
        onPress: () => confirmCancellation(event),
      },
    ];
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
