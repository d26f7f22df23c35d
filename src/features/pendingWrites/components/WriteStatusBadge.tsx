import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';
import type {Tone} from '../../../theme/colors';

const STATUS_APPEARANCES = {
  waiting: {tone: 'neutral', icon: 'clock-outline'},
  sending: {tone: 'accent', icon: 'cloud-upload-outline'},
  uploading: {tone: 'accent', icon: 'image-outline'},
  blocked: {tone: 'neutral', icon: 'pause'},
  failed: {tone: 'warning', icon: 'alert-circle-outline'},
  conflict: {tone: 'warning', icon: 'call-split'},
} satisfies Record<string, {tone: Tone; icon: IconName}>;

export type DisplayStatus = keyof typeof STATUS_APPEARANCES;

export function WriteStatusBadge({status}: {status: DisplayStatus}) {
  const {t} = useTranslation('pendingWrites');
  return (
    <Badge {...STATUS_APPEARANCES[status]} label={t(`statuses.${status}`)} />
  );
}
