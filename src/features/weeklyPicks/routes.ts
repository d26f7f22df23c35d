export const weeklyPickRoutes: FeatureRoutes = {
  WeeklyPicks: {
    path: 'weekly-picks',
    getComponent: () => require('./WeeklyPicksScreen').WeeklyPicksScreen,
  },
  AdminWeeklyPicks: {
    path: 'admin/weekly-picks',
    getComponent: () =>
      require('./AdminWeeklyPicksScreen').AdminWeeklyPicksScreen,
  },
};
