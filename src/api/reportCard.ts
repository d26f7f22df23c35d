import {useQuery} from '@tanstack/react-query';

import {useIsMember} from '../store/sessionSlice';
import {api, type Schemas} from './client';

export type ReportCard = Schemas['ReportCard'];

export const REPORT_DAY_COUNTS = [7, 30, 90] as const;

export type ReportDayCount = (typeof REPORT_DAY_COUNTS)[number];

export function useReportCard(businessId: string, dayCount: ReportDayCount) {
  return useQuery({
    queryKey: ['reportCard', businessId, dayCount],
    queryFn: ({signal}) =>
      api.get('/api/v1/businesses/{business_id}/report-card', {
        path: {business_id: businessId},
        query: {day_count: dayCount},
        signal,
      }),
    enabled: useIsMember(),
    staleTime: 0,
  });
}

export function fetchReportCardLink(
  businessId: string,
  dayCount: ReportDayCount,
) {
  return api.get('/api/v1/businesses/{business_id}/report-card/export', {
    path: {business_id: businessId},
    query: {day_count: dayCount},
  });
}
