const getEventManager = () =>
  require('./EventManagerScreen').EventManagerScreen;
const getEventEditor = () => require('./EventEditorScreen').EventEditorScreen;

export const publishingRoutes: FeatureRoutes = {
  CampaignManager: {
    path: 'console/:businessId/campaigns',
    getComponent: () =>
      require('./CampaignManagerScreen').CampaignManagerScreen,
  },
  CampaignEditor: {
    path: 'console/:businessId/campaign-editor',
    requiredRole: 'staff',
    getComponent: () => require('./CampaignEditorScreen').CampaignEditorScreen,
  },
  StoryManager: {
    path: 'console/:businessId/stories',
    getComponent: () => require('./StoryManagerScreen').StoryManagerScreen,
  },
  StoryEditor: {
    path: 'console/:businessId/story-editor',
    requiredRole: 'staff',
    getComponent: () => require('./StoryEditorScreen').StoryEditorScreen,
  },
  EventManager: {
    path: 'console/:businessId/events',
    getComponent: getEventManager,
  },
  EventEditor: {
    path: 'console/:businessId/event-editor',
    requiredRole: 'staff',
    getComponent: getEventEditor,
  },
  AdminEvents: {path: 'admin/events', getComponent: getEventManager},
  AdminEventEditor: {
    path: 'admin/event-editor',
    requiredRole: 'editor',
    getComponent: getEventEditor,
  },
};
