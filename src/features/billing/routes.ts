export const billingRoutes: FeatureRoutes = {
  Plan: {
    path: 'console/:businessId/plan',
    getComponent: () => require('./PlanScreen').PlanScreen,
  },
  AdminUpgrades: {
    path: 'admin/upgrades',
    getComponent: () => require('./AdminUpgradesScreen').AdminUpgradesScreen,
  },
};
