export const stampProgramRoutes: FeatureRoutes = {
  StampPrograms: {
    path: 'console/:businessId/stamp-programs',
    getComponent: () => require('./StampProgramsScreen').StampProgramsScreen,
  },
  StampProgramEditor: {
    path: 'console/:businessId/stamp-programs/edit',
    getComponent: () =>
      require('./StampProgramEditorScreen').StampProgramEditorScreen,
  },
  StampHistory: {
    path: 'console/:businessId/stamps',
    getComponent: () => require('./StampHistoryScreen').StampHistoryScreen,
  },
};
