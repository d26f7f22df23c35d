import type {TeamRole} from '../../api/team';
import type {IconName} from '../../components/Icon';

export const consoleIcons = {
  BusinessProfileEditor: 'storefront-outline',
  MenuEditor: 'book-open-page-variant-outline',
  TableCodes: 'qrcode',
  CampaignManager: 'tag-outline',
  EventManager: 'calendar-star',
  StoryManager: 'camera-outline',
  StampPrograms: 'stamper',
  BusinessReviews: 'star-outline',
  ReportCard: 'chart-bar',
  ContestPledges: 'trophy-outline',
  Team: 'account-group-outline',
  Plan: 'crown-outline',
} satisfies Record<string, IconName>;

export type ConsoleRoute = keyof typeof consoleIcons;

export const consoleGroups = [
  {
    name: 'page',
    layout: 'tiles',
    routes: ['BusinessProfileEditor', 'MenuEditor', 'TableCodes'],
  },
  {
    name: 'publish',
    layout: 'tiles',
    routes: ['CampaignManager', 'EventManager', 'StoryManager'],
  },
  {
    name: 'customers',
    layout: 'rows',
    routes: [
      'StampPrograms',
      'BusinessReviews',
      'ReportCard',
      'ContestPledges',
    ],
  },
  {name: 'manage', layout: 'rows', routes: ['Team', 'Plan']},
] as const;

/** Decides which rows to show. The server checks the role on every request. */
export function canOpenRoute(role: TeamRole, route: ConsoleRoute): boolean {
  const isOwnerRoute = route === 'Team' || route === 'Plan';
  return role === 'owner' || (role === 'staff' && !isOwnerRoute);
}
