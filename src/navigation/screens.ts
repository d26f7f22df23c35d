import type {ComponentType} from 'react';

import {SessionExpiryNotifier} from '../features/auth/SessionExpiryNotifier';
import {authRoutes} from '../features/auth/routes';

/** One line per feature. */
export const featureRoutes: FeatureRoutes[] = [
  authRoutes,
  // Each feature exports its screens and link paths from its `routes.ts`.
];

/** Mounted for the app's lifetime inside the navigation container, to observe app-wide events. */
export const backgroundComponents: ComponentType[] = [
  SessionExpiryNotifier,
  // One line per component.
];
