export const storyRoutes: FeatureRoutes = {
  StoryViewer: {
    path: 'stories/:startVenueId',
    getComponent: () => require('./StoryViewerScreen').StoryViewerScreen,
    options: {animation: 'fade', gestureEnabled: false},
  },
};
