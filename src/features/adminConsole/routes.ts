export const adminConsoleRoutes: FeatureRoutes = {
  AdminConsole: {
    path: 'admin',
    getComponent: () => require('./AdminConsoleScreen').AdminConsoleScreen,
  },
  AdminAuditLog: {
    path: 'admin/decisions',
    getComponent: () => require('./AdminAuditLogScreen').AdminAuditLogScreen,
  },
};
