export const campaignRoutes: FeatureRoutes = {
  CampaignList: {
    path: 'campaigns',
    getComponent: () => require('./CampaignListScreen').CampaignListScreen,
  },
  Campaign: {
    path: 'campaigns/:campaignId',
    getComponent: () => require('./CampaignScreen').CampaignScreen,
  },
};
