export const onboardingRoutes: FeatureRoutes = {
  Onboarding: {
    path: 'onboarding',
    getComponent: () => require('./OnboardingScreen').OnboardingScreen,
    options: {animation: 'fade'},
  },
};
