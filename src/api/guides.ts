import {useQuery} from '@tanstack/react-query';

import {api, type Schemas} from './client';
import {useCursorQuery} from './useCursorQuery';

export type GuideSummary = Schemas['GuideSummary'];
export type GuideKind = Schemas['GuideKind'];

export const guideKeys = {
  all: ['guides'] as const,
  list: (kind?: GuideKind) => ['guides', 'list', {kind}] as const,
  detail: (guideId: string) => ['guides', 'detail', guideId] as const,
};

export function useGuides(kind?: GuideKind) {
  return useCursorQuery({
    queryKey: guideKeys.list(kind),
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/guides', {query: {kind, cursor}, signal}),
  });
}

export function useGuide(guideId: string) {
  return useQuery({
    queryKey: guideKeys.detail(guideId),
    queryFn: ({signal}) =>
      api.get('/api/v1/guides/{guide_id}', {path: {guide_id: guideId}, signal}),
  });
}
