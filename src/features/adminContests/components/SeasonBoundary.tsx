import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type AdminSeason, useAdminSeasons} from '../../../api/adminContests';
import {RecordLoader} from '../../../components/form/RecordLoader';

interface SeasonBoundaryProps {
  seasonId: string;
  /** Returns a whole screen. */
  children: (season: AdminSeason) => ReactNode;
}

/** Shows the loading, error or missing state until the season is available. */
export function SeasonBoundary({seasonId, children}: SeasonBoundaryProps) {
  const {t} = useTranslation('adminContests');
  const seasonsQuery = useAdminSeasons();
  const season = seasonsQuery.data?.find(({id}) => id === seasonId);

  return (
    <RecordLoader
      title={t('season.title')}
      query={seasonsQuery}
      record={season}>
      {children}
    </RecordLoader>
  );
}
