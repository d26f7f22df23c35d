import {useTranslation} from 'react-i18next';
import type {PassportHistoryEntry} from '../api/passport';
import {Badge} from './Badge';

const appearances = {
  stamp: {tone: 'reward', icon: 'stamper'},
  undone: {tone: 'neutral', icon: 'stamper'},
  undo: {tone: 'warning', icon: 'undo'},
  redemption: {tone: 'success', icon: 'gift-outline'},
} as const;

export function StampEventBadge({
  event,
}: {
  event: Pick<PassportHistoryEntry, 'kind' | 'is_undone'>;
}) {
  const {t} = useTranslation('stamps');
  const kind = event.is_undone ? 'undone' : event.kind;
  return <Badge {...appearances[kind]} label={t(`events.${kind}`)} />;
}
