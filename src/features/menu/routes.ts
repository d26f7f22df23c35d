export const menuRoutes: FeatureRoutes = {
  Menu: {
    path: 'venues/:venueId/menu',
    getComponent: () => require('./MenuScreen').VenueMenuScreen,
  },
  TableMenu: {
    path: 't/:tableCode',
    getComponent: () => require('./MenuScreen').TableMenuScreen,
  },
  MenuPreview: {
    path: 'console/:businessId/menu/preview',
    getComponent: () => require('./MenuScreen').MenuPreviewScreen,
  },
  OrderList: {
    path: 'order-list',
    getComponent: () => require('./OrderListScreen').OrderListScreen,
  },
};
