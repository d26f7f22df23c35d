import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {businessKeys} from './businesses';
import {campaignKeys} from './campaigns';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import type {ListPeriod} from './listUpdates';
import {buildPeriodUpdates} from './periodUpdates';
import {defineWrite, useQueuedWrite} from './queuedWrites';
import {useCursorQuery} from './useCursorQuery';
import {venueKeys} from './venues';

export type ManagedCampaign = Schemas['ManagedCampaign'];

interface CampaignInput {
  businessId: string;
  campaign: ManagedCampaign;
}

const managedCampaignKeys = {
  all: (businessId: string) => ['business', businessId, 'campaigns'] as const,
};

function buildWriteScope({businessId, campaign}: CampaignInput) {
  return {
    resourceKey: `campaign:${campaign.id}`,
    invalidates: [
      managedCampaignKeys.all(businessId),
      businessKeys.summary(businessId),
      venueKeys.detail(businessId),
      campaignKeys.all,
      feedKeys.all,
    ],
  };
}

export const saveCampaignWrite = defineWrite(
  'campaigns.save',
  (input: CampaignInput & {isNew: boolean}) => {
    const {id, version, title, body, photo, starts_at, last_day} =
      input.campaign;
    const content = {
      title,
      body,
      starts_at,
      last_day,
      photo_id: photo?.id ?? null,
    };
    const path = {business_id: input.businessId};
    return {
      ...buildWriteScope(input),
      request: input.isNew
        ? buildRequest('post', '/api/v1/businesses/{business_id}/campaigns', {
            path,
            body: {...content, id},
          })
        : buildRequest(
            'put',
            '/api/v1/businesses/{business_id}/campaigns/{campaign_id}',
            {
              path: {...path, campaign_id: id},
              body: {...content, base_version: version},
            },
          ),
      description: i18n.t('campaignManager:writes.save', {title}),
      photos: photo ? [photo] : [],
    };
  },
);

const endCampaignWrite = defineWrite(
  'campaigns.end',
  (input: CampaignInput) => ({
    ...buildWriteScope(input),
    request: buildRequest(
      'post',
      '/api/v1/businesses/{business_id}/campaigns/{campaign_id}/end',
      {
        path: {business_id: input.businessId, campaign_id: input.campaign.id},
      },
    ),
    description: i18n.t('campaignManager:writes.end', {
      title: input.campaign.title,
    }),
  }),
);

const updatesByPeriod = buildPeriodUpdates({
  saveWrite: saveCampaignWrite,
  getSavedItem: ({campaign}) => campaign,
  endWrite: endCampaignWrite,
  getEndedItem: ({campaign}): ManagedCampaign => ({
    ...campaign,
    status: 'ended',
  }),
});

export function useManagedCampaigns(businessId: string, period: ListPeriod) {
  return useCursorQuery(
    {
      queryKey: [...managedCampaignKeys.all(businessId), period],
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/businesses/{business_id}/campaigns', {
          path: {business_id: businessId},
          query: {period, cursor},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    updatesByPeriod[period],
  );
}

export const useEndCampaign = () => useQueuedWrite(endCampaignWrite);
