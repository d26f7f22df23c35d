import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

type BusinessParams = {businessId: string};
/** A form edits `editId`, or starts as a copy of `copyId` from the `period` list, or starts empty. */
type FormSourceParams = {
  editId?: string;
  copyId?: string;
  period?: 'current' | 'past';
};
type ReviewTargetParams = {targetType: 'venue' | 'place'; targetId: string};

export type TabParamList = {
  Discover: undefined;
  Nearby: undefined;
  Scan: undefined;
  Events: undefined;
  Passport: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
  NotFound: undefined;

  Venue: {venueId: string};
  Reviews: ReviewTargetParams;
  ReviewComposer: ReviewTargetParams & {stars?: number};

  Menu: {
    venueId: string;
    kind?: 'product' | 'service' | 'catalog';
    itemId?: string;
  };
  TableMenu: {tableCode: string};
  OrderList:
    {venueId: string} | {tableCode: string} | BusinessParams | undefined;
  MealHelper: {venueId: string};

  Place: {placeId: string};
  PlaceList: undefined;
  Event: {eventId: string};
  Campaign: {campaignId: string};
  CampaignList: undefined;
  Guide: {guideId: string};
  GuideList: undefined;
  GuideMap: {guideId: string};
  StoryViewer: {venueIds?: string[]; startVenueId: string};

  Search: undefined;
  Inbox: undefined;
  WeeklyPicks: undefined;

  PassportHistory: undefined;
  Voucher: {voucherId: string};
  Contest: undefined;
  ContestQuiz: undefined;

  SignIn: undefined;
  Profile: undefined;
  Favourites: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  AccountPrivacy: undefined;
  BlockedMembers: undefined;
  PendingWrites: undefined;

  BusinessRegistration: undefined;
  BusinessConsole: BusinessParams;
  BusinessProfileEditor: BusinessParams & {section?: string};
  Team: BusinessParams;
  Plan: BusinessParams;

  Cashier: BusinessParams;
  StampPrograms: BusinessParams;
  StampProgramEditor: BusinessParams & {programId?: string};
  StampHistory: BusinessParams;

  MenuSectionEditor: BusinessParams & {sectionId?: string};
  MenuItemEditor: BusinessParams & {itemId?: string; sectionId?: string};
  ComboEditor: BusinessParams & {comboId?: string};
  MenuPreview: BusinessParams;
  MenuReorder: BusinessParams;
  Repricing: BusinessParams;
  MenuEditor: BusinessParams;
  MenuImport: BusinessParams;
  TableCodes: BusinessParams;

  CampaignManager: BusinessParams;
  CampaignEditor: BusinessParams & FormSourceParams;
  EventManager: BusinessParams;
  EventEditor: BusinessParams & FormSourceParams;
  StoryManager: BusinessParams;
  StoryEditor: BusinessParams & FormSourceParams;

  BusinessReviews: BusinessParams;
  ReportCard: BusinessParams;
  ContestPledges: BusinessParams;

  AdminConsole: undefined;
  AdminBusinesses: {status?: string} | undefined;
  AdminBusiness: BusinessParams;
  AdminVenueCreator: undefined;
  AdminVenueEditor: BusinessParams;
  AdminUpgrades: undefined;
  AdminPlaces: undefined;
  AdminPlaceEditor: {placeId?: string} | undefined;
  AdminEvents: undefined;
  AdminEventEditor: FormSourceParams | undefined;
  AdminGuides: undefined;
  AdminGuideEditor: {guideId?: string} | undefined;
  AdminContests: undefined;
  AdminSeason: {seasonId: string};
  AdminSeasonEditor: {seasonId?: string} | undefined;
  AdminSeasonQuestion: {seasonId: string; questionNumber: string};
  AdminModeration: undefined;
  AdminWeeklyPicks: undefined;
  AdminAuditLog: undefined;
};

type RouteName = keyof StackParamList | keyof TabParamList;

// Global, so that features are typed without importing the navigation layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }

  type ScreenProps<Name extends RouteName> = Name extends keyof TabParamList
    ? CompositeScreenProps<
        BottomTabScreenProps<TabParamList, Name>,
        NativeStackScreenProps<StackParamList>
      >
    : NativeStackScreenProps<StackParamList, Name & keyof StackParamList>;

  interface FeatureRoute {
    /** The link path without a leading slash, such as `venues/:venueId`. */
    path?: string;
    /**
     * For a console screen that loads nothing which the server could refuse, such
     * as an empty form. `staff` means staff or owner of the route's `businessId`.
     */
    requiredRole?: 'editor' | 'staff';
    /** Requires the screen's module on first use, which keeps start-up short. */
    getComponent: () => ComponentType<object>;
    options?: NativeStackNavigationOptions;
  }

  type FeatureRoutes = Partial<Record<RouteName, FeatureRoute>>;
}
