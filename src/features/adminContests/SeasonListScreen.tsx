import {useTranslation} from 'react-i18next';
import {useAdminSeasons} from '../../api/adminContests';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SeasonHeading} from '../../components/SeasonHeading';
import {createStyles} from '../../theme/createStyles';
import {SeasonFigures} from './components/SeasonFigures';

export function SeasonListScreen({navigation}: ScreenProps<'AdminContests'>) {
  const {t} = useTranslation('adminContests');
  const styles = useStyles();
  const seasonsQuery = useAdminSeasons();

  return (
    <Screen
      title={t('title')}
      onRefresh={seasonsQuery.refetch}
      footer={
        seasonsQuery.data && (
          <Button
            icon="plus"
            label={t('create')}
            onPress={() => navigation.navigate('AdminSeasonEditor')}
          />
        )
      }>
      <OfflineBanner />
      <QueryBoundary query={seasonsQuery}>
        {seasons =>
          seasons.length === 0 ? (
            <EmptyState
              icon="trophy-outline"
              tone="reward"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            seasons.map(season => (
              <Card
                key={season.id}
                variant={season.phase === 'live' ? 'highlighted' : 'default'}
                onPress={() =>
                  navigation.navigate('AdminSeason', {seasonId: season.id})
                }
                style={styles.card}>
                <SeasonHeading season={season} />
                <SeasonFigures season={season} />
              </Card>
            ))
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
}));
