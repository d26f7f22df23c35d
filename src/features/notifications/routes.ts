export const notificationRoutes: FeatureRoutes = {
  Inbox: {
    path: 'inbox',
    getComponent: () => require('./InboxScreen').InboxScreen,
  },
  NotificationSettings: {
    path: 'settings/notifications',
    getComponent: () =>
      require('./NotificationSettingsScreen').NotificationSettingsScreen,
  },
};
