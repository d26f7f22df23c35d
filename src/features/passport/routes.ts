export const passportRoutes: FeatureRoutes = {
  Passport: {
    path: 'passport',
    getComponent: () => require('./PassportScreen').PassportScreen,
  },
  PassportHistory: {
    path: 'passport/history',
    getComponent: () =>
      require('./PassportHistoryScreen').PassportHistoryScreen,
  },
  Voucher: {
    path: 'passport/rewards/:voucherId',
    getComponent: () => require('./VoucherScreen').VoucherScreen,
  },
};
