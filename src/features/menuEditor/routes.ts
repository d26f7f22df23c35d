export const menuEditorRoutes: FeatureRoutes = {
  MenuEditor: {
    path: 'console/:businessId/menu',
    getComponent: () => require('./MenuEditorScreen').MenuEditorScreen,
  },
  MenuSectionEditor: {
    path: 'console/:businessId/menu/section',
    getComponent: () => require('./SectionEditorScreen').SectionEditorScreen,
  },
  MenuItemEditor: {
    path: 'console/:businessId/menu/item',
    getComponent: () => require('./ItemEditorScreen').ItemEditorScreen,
  },
  ComboEditor: {
    path: 'console/:businessId/menu/combo',
    getComponent: () => require('./ComboEditorScreen').ComboEditorScreen,
  },
  MenuReorder: {
    path: 'console/:businessId/menu/order',
    getComponent: () => require('./ReorderScreen').ReorderScreen,
  },
  Repricing: {
    path: 'console/:businessId/menu/repricing',
    getComponent: () => require('./RepricingScreen').RepricingScreen,
  },
};
