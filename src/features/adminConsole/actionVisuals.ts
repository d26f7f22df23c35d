import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme/colors';

const ADVERSE_ACTION =
  /_(rejected|suspended|declined|cancelled|deleted|removed)$/;
const FAVOURABLE_ACTION = /_(approved|recorded|published|kept)$/;

/** Keyed by the first word of an action, such as `business` in `business_approved`. */
const iconsBySubject: Record<string, IconName> = {
  business: 'storefront-outline',
  owner: 'account-key-outline',
  payment: 'crown-outline',
  upgrade: 'crown-outline',
  event: 'calendar-star',
  place: 'bank-outline',
  guide: 'map-legend',
  weekly: 'star-four-points-outline',
  season: 'trophy-outline',
  pledge: 'gift-outline',
  review: 'comment-text-outline',
  story: 'camera-outline',
};

export function getActionIcon(action: string): IconName {
  const [subject = ''] = action.split('_');
  return iconsBySubject[subject] ?? 'pencil-outline';
}

export function getActionTone(action: string): Tone {
  if (ADVERSE_ACTION.test(action)) {
    return 'warning';
  }
  return FAVOURABLE_ACTION.test(action) ? 'success' : 'neutral';
}
