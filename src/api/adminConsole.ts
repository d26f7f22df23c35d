import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {useIsMember} from '../store/sessionSlice';
import {api, type Schemas} from './client';
import {useCursorQuery} from './useCursorQuery';

export type AdminSummary = Schemas['AdminSummary'];
export type DecisionEntry = Schemas['DecisionEntry'];

export const MAX_REASON_LENGTH = 500;

/** An editor's reason for an adverse decision. */
export const reasonSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH);

export const adminConsoleKeys = {
  summary: ['adminConsole', 'summary'] as const,
  decisions: ['adminConsole', 'decisions'] as const,
};

/** Refetches whenever `isFocused` turns true, since the screens behind it empty the queues. */
export function useAdminSummary(isFocused: boolean) {
  const isMember = useIsMember();
  return useQuery({
    queryKey: adminConsoleKeys.summary,
    queryFn: ({signal}) => api.get('/api/v1/admin/summary', {signal}),
    enabled: isMember && isFocused,
    staleTime: 0,
  });
}

export function useDecisions() {
  return useCursorQuery({
    queryKey: adminConsoleKeys.decisions,
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/admin/decisions', {query: {cursor}, signal}),
    enabled: useIsMember(),
    staleTime: 0,
  });
}
