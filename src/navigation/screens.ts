import type {ComponentType} from 'react';

/** One line per feature. */
export const featureRoutes: FeatureRoutes[] = [
  // Each feature exports its screens and link paths from its `routes.ts`.
];

/** Mounted for the app's lifetime inside the navigation container, to observe app-wide events. */
export const backgroundComponents: ComponentType[] = [
  // One line per component.
];
