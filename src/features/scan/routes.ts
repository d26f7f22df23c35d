export const scanRoutes: FeatureRoutes = {
  Scan: {path: 'scan', getComponent: () => require('./ScanScreen').ScanScreen},
};
