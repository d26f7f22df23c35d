import {useTranslation} from 'react-i18next';
import type {DecisionEntry} from '../../../api/adminConsole';
import {useTimeZone} from '../../../api/useCityClock';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import type {Tone} from '../../../theme/colors';
import {getCityTime} from '../../../utils/cityTime';

const ADVERSE_ACTION =
  /_(rejected|suspended|declined|cancelled|deleted|removed)$/;
const FAVOURABLE_ACTION = /_(approved|recorded|published|kept)$/;

function getActionVisual(action: string): {icon: IconName; tone: Tone} {
  if (ADVERSE_ACTION.test(action)) {
    return {icon: 'close-circle-outline', tone: 'warning'};
  }
  return FAVOURABLE_ACTION.test(action)
    ? {icon: 'check-circle-outline', tone: 'success'}
    : {icon: 'pencil-outline', tone: 'accent'};
}

export function DecisionRow({entry}: {entry: DecisionEntry}) {
  const {t} = useTranslation(['adminConsole', 'billing']);
  const timeZone = useTimeZone();
  const actionLabels: Record<string, string> = t('actions', {
    returnObjects: true,
  });
  const summary = [
    actionLabels[entry.action] ?? t('log.otherAction'),
    entry.editor_name ?? t('log.formerEditor'),
    getCityTime(entry.created_at, timeZone),
  ].join(' · ');
  const note =
    entry.action === 'payment_recorded'
      ? t('billing:summaries.paid', {date: entry.note})
      : entry.note;

  return (
    <ListRow
      {...getActionVisual(entry.action)}
      title={entry.subject_label}
      subtitle={note ? `${summary}\n${note}` : summary}
    />
  );
}
