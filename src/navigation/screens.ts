import type {ComponentType} from 'react';

import {WriteFailureNotifier} from '../features/pendingWrites/WriteFailureNotifier';
import {AccountLanguageSync} from '../features/profile/AccountLanguageSync';
import {menuImportRoutes} from '../features/menuImport/routes';
import {tableCodeRoutes} from '../features/tableCodes/routes';
import {pendingWriteRoutes} from '../features/pendingWrites/routes';
import {mealHelperRoutes} from '../features/mealHelper/routes';
import {menuEditorRoutes} from '../features/menuEditor/routes';
import {menuRoutes} from '../features/menu/routes';
import {scanRoutes} from '../features/scan/routes';
import {adminContestRoutes} from '../features/adminContests/routes';
import {contestRoutes} from '../features/contest/routes';
import {contestPledgeRoutes} from '../features/contestPledges/routes';
import {cashierRoutes} from '../features/cashier/routes';
import {PassportSync} from '../features/passport/PassportSync';
import {passportRoutes} from '../features/passport/routes';
import {stampProgramRoutes} from '../features/stampPrograms/routes';
import {profileRoutes} from '../features/profile/routes';
import {SessionExpiryNotifier} from '../features/auth/SessionExpiryNotifier';
import {adminConsoleRoutes} from '../features/adminConsole/routes';
import {billingRoutes} from '../features/billing/routes';
import {businessConsoleRoutes} from '../features/businessConsole/routes';
import {businessProfileRoutes} from '../features/businessProfile/routes';
import {teamRoutes} from '../features/team/routes';
import {authRoutes} from '../features/auth/routes';
import {privacyRoutes} from '../features/privacy/routes';
import {PushListener} from '../features/notifications/PushListener';
import {weeklyPickRoutes} from '../features/weeklyPicks/routes';
import {notificationRoutes} from '../features/notifications/routes';
import {onboardingRoutes} from '../features/onboarding/routes';
import {homeRoutes} from '../features/home/routes';
import {searchRoutes} from '../features/search/routes';
import {nearbyRoutes} from '../features/nearby/routes';
import {FavouritesPreloader} from '../features/favourites/FavouritesPreloader';
import {favouriteRoutes} from '../features/favourites/routes';
import {storyRoutes} from '../features/stories/routes';
import {guideRoutes} from '../features/guides/routes';
import {placeRoutes} from '../features/places/routes';
import {campaignRoutes} from '../features/campaigns/routes';
import {eventRoutes} from '../features/events/routes';
import {venueRoutes} from '../features/venue/routes';
import {reviewRoutes} from '../features/reviews/routes';
import {businessReviewRoutes} from '../features/businessReviews/routes';
import {reportCardRoutes} from '../features/reportCard/routes';
import {TapBatchSender} from '../features/reportCard/TapBatchSender';
import {publishingRoutes} from '../features/publishing/routes';
import {moderationRoutes} from '../features/moderation/routes';

/** Each feature exports its screens and link paths from its `routes.ts`. */
export const featureRoutes: FeatureRoutes[] = [
  menuImportRoutes,
  tableCodeRoutes,
  pendingWriteRoutes,
  mealHelperRoutes,
  menuEditorRoutes,
  menuRoutes,
  scanRoutes,
  profileRoutes,
  adminConsoleRoutes,
  billingRoutes,
  businessConsoleRoutes,
  businessProfileRoutes,
  teamRoutes,
  publishingRoutes,
  moderationRoutes,
  passportRoutes,
  cashierRoutes,
  stampProgramRoutes,
  contestRoutes,
  contestPledgeRoutes,
  adminContestRoutes,
  authRoutes,
  privacyRoutes,
  notificationRoutes,
  weeklyPickRoutes,
  onboardingRoutes,
  homeRoutes,
  searchRoutes,
  nearbyRoutes,
  favouriteRoutes,
  storyRoutes,
  guideRoutes,
  placeRoutes,
  campaignRoutes,
  eventRoutes,
  venueRoutes,
  reviewRoutes,
  businessReviewRoutes,
  reportCardRoutes,
];

/** Mounted for the app's lifetime inside the navigation container, to observe app-wide events. */
export const backgroundComponents: ComponentType[] = [
  WriteFailureNotifier,
  AccountLanguageSync,
  PassportSync,
  PushListener,
  SessionExpiryNotifier,
  FavouritesPreloader,
  TapBatchSender,
];
