export const reportCardRoutes: FeatureRoutes = {
  ReportCard: {
    path: 'console/:businessId/report-card',
    getComponent: () => require('./ReportCardScreen').ReportCardScreen,
  },
};
