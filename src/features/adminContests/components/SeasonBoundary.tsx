import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type AdminSeason, useAdminSeasons} from '../../../api/adminContests';
import {EmptyState} from '../../../components/EmptyState';
import {QueryBoundary} from '../../../components/QueryBoundary';
import {Screen} from '../../../components/Screen';

interface SeasonBoundaryProps {
  seasonId: string;
  /** Returns a whole screen. */
  children: (season: AdminSeason) => ReactNode;
}

/** Shows the loading, error or missing state until the season is available. */
export function SeasonBoundary({seasonId, children}: SeasonBoundaryProps) {
  const {t} = useTranslation(['adminContests', 'app']);
  const seasonsQuery = useAdminSeasons();
  const season = seasonsQuery.data?.find(({id}) => id === seasonId);

  return season ? (
    children(season)
  ) : (
    <Screen title={t('season.title')}>
      <QueryBoundary query={seasonsQuery}>
        {() => (
          <EmptyState
            icon="trophy-broken"
            tone="neutral"
            title={t('app:query.missingTitle')}
            message={t('app:query.missingMessage')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
