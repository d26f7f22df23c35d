export const guideRoutes: FeatureRoutes = {
  GuideList: {
    path: 'guides',
    getComponent: () => require('./GuideListScreen').GuideListScreen,
  },
  Guide: {
    path: 'guides/:guideId',
    getComponent: () => require('./GuideScreen').GuideScreen,
  },
  GuideMap: {
    path: 'guides/:guideId/map',
    getComponent: () => require('./GuideMapScreen').GuideMapScreen,
  },
  AdminGuides: {
    path: 'admin/guides',
    getComponent: () => require('./AdminGuidesScreen').AdminGuidesScreen,
  },
  AdminGuideEditor: {
    path: 'admin/guide-editor',
    requiredRole: 'editor',
    getComponent: () =>
      require('./AdminGuideEditorScreen').AdminGuideEditorScreen,
  },
};
