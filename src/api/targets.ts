import type {Schemas} from './client';

export type TargetType = Schemas['TargetType'];

/** A venue, place, event, campaign or guide with its summary. */
export type Target = Schemas['GuideEntry']['target'];

export function getTargetTitle({summary}: Target): string {
  return 'name' in summary ? summary.name : summary.title;
}

/** IDs are unique within a type only. */
export function getTargetKey(type: TargetType, id: string): string {
  return `${type}:${id}`;
}
