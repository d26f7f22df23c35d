import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {type AdminSeason, useAdminSeasons} from '../../api/adminContests';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SeasonHeading} from '../../components/SeasonHeading';
import {Text} from '../../components/Text';
import {getServerNow} from '../../services/serverClock';
import {createStyles} from '../../theme/createStyles';
import {PublishChecklist} from './components/PublishChecklist';
import {QuestionList} from './components/QuestionList';
import {RewardList} from './components/RewardList';
import {SeasonBoundary} from './components/SeasonBoundary';
import {SeasonFigures} from './components/SeasonFigures';
import {checkPublishRequirements} from './publishRequirements';
import {useSeasonActions} from './useSeasonActions';

export function SeasonScreen({route}: ScreenProps<'AdminSeason'>) {
  return (
    <SeasonBoundary seasonId={route.params.seasonId}>
      {season => <SeasonDetails season={season} />}
    </SeasonBoundary>
  );
}

function SeasonDetails({season}: {season: AdminSeason}) {
  const {t} = useTranslation(['adminContests', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const seasonsQuery = useAdminSeasons();
  const actions = useSeasonActions(season);
  const requirements = checkPublishRequirements(
    season,
    seasonsQuery.data ?? [],
    getServerNow(),
  );
  const isDraft = season.phase === 'draft';

  return (
    <Screen
      title={t('season.title')}
      onRefresh={seasonsQuery.refetch}
      actions={
        season.phase !== 'ended' && (
          <IconButton
            icon="pencil-outline"
            label={t('season.editDetails')}
            onPress={() =>
              navigation.navigate('AdminSeasonEditor', {seasonId: season.id})
            }
          />
        )
      }
      footer={
        isDraft && (
          <Button
            label={t('common:actions.publish')}
            disabled={!Object.values(requirements).every(Boolean)}
            onPress={actions.publishSeason}
          />
        )
      }>
      <OfflineBanner />
      <Card style={styles.summary}>
        <SeasonHeading season={season} />
        {Boolean(season.description) && (
          <Text color="textSecondary">{season.description}</Text>
        )}
        {!isDraft && <SeasonFigures season={season} />}
      </Card>
      {isDraft && (
        <PublishChecklist
          requirements={requirements}
          questionCount={season.questions.length}
        />
      )}
      <QuestionList season={season} />
      <RewardList season={season} />
      {season.phase === 'live' && (
        <Button
          variant="plainDestructive"
          label={t('end.action')}
          onPress={actions.endSeason}
        />
      )}
      {season.entry_count === 0 && (
        <Button
          variant="plainDestructive"
          label={t('delete.action')}
          onPress={actions.deleteSeason}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  summary: {gap: spacing.md},
}));
