export const adminContestRoutes: FeatureRoutes = {
  AdminContests: {
    path: 'admin/contests',
    getComponent: () => require('./SeasonListScreen').SeasonListScreen,
  },
  AdminSeasonEditor: {
    path: 'admin/contests/edit',
    requiredRole: 'editor',
    getComponent: () => require('./SeasonEditorScreen').SeasonEditorScreen,
  },
  AdminSeason: {
    path: 'admin/contests/:seasonId',
    getComponent: () => require('./SeasonScreen').SeasonScreen,
  },
  AdminSeasonQuestion: {
    path: 'admin/contests/:seasonId/questions/:questionNumber',
    getComponent: () => require('./QuestionEditorScreen').QuestionEditorScreen,
  },
};
