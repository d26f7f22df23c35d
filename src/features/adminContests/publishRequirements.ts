import type {AdminSeason} from '../../api/adminContests';
import {QUESTION_COUNT} from '../../utils/contestSeasons';

type SeasonDates = Pick<AdminSeason, 'id' | 'starts_at' | 'ends_at'>;

export type PublishRequirements = Record<
  'questions' | 'reward' | 'dates',
  boolean
>;

export function findOverlappingSeason(
  season: SeasonDates,
  seasons: readonly AdminSeason[],
): AdminSeason | undefined {
  return seasons.find(
    other =>
      other.id !== season.id &&
      other.phase !== 'draft' &&
      Date.parse(other.starts_at) < Date.parse(season.ends_at) &&
      Date.parse(other.ends_at) > Date.parse(season.starts_at),
  );
}

/** Returns the earliest start, from `now` on, that follows every published season. */
export function getNextFreeStart(
  seasons: readonly AdminSeason[],
  now: Date,
): Date {
  const endTimes = seasons
    .filter(season => season.phase !== 'draft')
    .map(season => Date.parse(season.ends_at));
  return new Date(Math.max(now.getTime(), ...endTimes));
}

/** Shows the server's publishing rules up front, because a queued write is refused only later. */
export function checkPublishRequirements(
  season: AdminSeason,
  seasons: readonly AdminSeason[],
  now: Date,
): PublishRequirements {
  return {
    questions: season.questions.length === QUESTION_COUNT,
    reward: season.pledges.some(pledge => !pledge.is_withdrawn),
    dates:
      new Date(season.ends_at) > now && !findOverlappingSeason(season, seasons),
  };
}
