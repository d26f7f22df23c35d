import {useQuery} from '@tanstack/react-query';

import {api, type Schemas} from './client';
import {useCursorQuery} from './useCursorQuery';

export type CampaignSummary = Schemas['CampaignSummary'];

export const campaignKeys = {
  all: ['campaigns'] as const,
  list: ['campaigns', 'list'] as const,
  detail: (campaignId: string) => ['campaigns', 'detail', campaignId] as const,
};

export function useCampaigns() {
  return useCursorQuery({
    queryKey: campaignKeys.list,
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/campaigns', {query: {cursor}, signal}),
  });
}

export function useCampaign(campaignId: string) {
  return useQuery({
    queryKey: campaignKeys.detail(campaignId),
    queryFn: ({signal}) =>
      api.get('/api/v1/campaigns/{campaign_id}', {
        path: {campaign_id: campaignId},
        signal,
      }),
  });
}
