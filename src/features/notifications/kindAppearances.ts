import type {Tone} from '../../theme/colors';
import type {IconName} from '../../theme/visuals';

interface KindAppearance {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_APPEARANCE: KindAppearance = {icon: 'bell', tone: 'accent'};

const KIND_APPEARANCES: Record<string, KindAppearance> = {
  campaign: {icon: 'tag', tone: 'reward'},
  event: {icon: 'calendar-star', tone: 'accent'},
  event_moved: {icon: 'calendar-clock', tone: 'warning'},
  event_cancelled: {icon: 'calendar-remove', tone: 'warning'},
  weekly_picks: {icon: 'star-four-points', tone: 'accent'},
  contest_started: {icon: 'trophy', tone: 'reward'},
  contest_ended: {icon: 'flag-checkered', tone: 'reward'},
  contest_pledge: {icon: 'gift', tone: 'reward'},
  review_posted: {icon: 'star', tone: 'reward'},
  review_reply: {icon: 'message-reply-text', tone: 'accent'},
  review_kept: {icon: 'comment-check', tone: 'success'},
  review_removed: {icon: 'comment-remove', tone: 'warning'},
  story_kept: {icon: 'image-check', tone: 'success'},
  story_removed: {icon: 'image-remove', tone: 'warning'},
  business_approved: {icon: 'store-check', tone: 'success'},
  business_rejected: {icon: 'store-alert', tone: 'warning'},
  business_suspended: {icon: 'store-off', tone: 'warning'},
  business_edited: {icon: 'store-edit', tone: 'accent'},
  team_invitation: {icon: 'account-plus', tone: 'accent'},
  team_role_changed: {icon: 'account-switch', tone: 'accent'},
  team_member_removed: {icon: 'account-minus', tone: 'neutral'},
  plan_ending: {icon: 'timer-sand', tone: 'warning'},
  plan_ended: {icon: 'package-variant', tone: 'neutral'},
  plan_upgraded: {icon: 'rocket-launch', tone: 'success'},
  plan_upgrade_declined: {icon: 'alert-circle', tone: 'warning'},
};

/** A newer server can send a `kind` that this app does not know. */
export function getKindAppearance(kind: string): KindAppearance {
  return KIND_APPEARANCES[kind] ?? DEFAULT_APPEARANCE;
}
