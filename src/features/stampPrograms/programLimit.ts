import type {StampProgramList} from '../../api/stampPrograms';

export function isAtProgramLimit({
  programs,
  active_program_limit: limit,
}: StampProgramList): boolean {
  return (
    limit !== null &&
    programs.filter(({status}) => status === 'active').length >= limit
  );
}
