import type {ReviewTarget} from './reviews';

export const reviewKeys = {
  all: ['reviews'] as const,
  overview: ({targetType, targetId}: ReviewTarget) =>
    ['reviews', targetType, targetId, 'overview'] as const,
  list: ({targetType, targetId}: ReviewTarget, stars?: number) =>
    ['reviews', targetType, targetId, 'list', {stars}] as const,
  blockedMembers: ['blockedMembers'] as const,
};
