import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type AdminSeason, useAdminSeasons} from '../../api/adminContests';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SeasonHeading} from '../../components/SeasonHeading';
import {StatTile} from '../../components/StatTile';
import {Text} from '../../components/Text';
import {useFormatters} from '../../i18n/useFormatters';
import {getServerNow} from '../../services/serverClock';
import {createStyles} from '../../theme/createStyles';
import {QuestionList} from './components/QuestionList';
import {RewardList} from './components/RewardList';
import {SeasonBoundary} from './components/SeasonBoundary';
import {checkPublishRequirements} from './publishRequirements';
import {useSeasonActions} from './useSeasonActions';

const REQUIREMENT_NAMES = ['questions', 'reward', 'dates'] as const;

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
  const {formatNumber} = useFormatters();
  const seasonsQuery = useAdminSeasons();
  const actions = useSeasonActions(season);
  const requirements = checkPublishRequirements(
    season,
    seasonsQuery.data ?? [],
    getServerNow(),
  );
  const isDraft = season.phase === 'draft';
  const hasStarted = season.phase === 'live' || season.phase === 'ended';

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
      </Card>
      {isDraft && (
        <ListGroup title={t('checklist.title')}>
          {REQUIREMENT_NAMES.map(name => (
            <ListRow
              key={name}
              title={t(`checklist.${name}`, {count: season.questions.length})}
              trailing={
                requirements[name] ? (
                  <Badge
                    tone="success"
                    icon="check"
                    label={t('checklist.done')}
                  />
                ) : (
                  <Badge tone="warning" label={t('checklist.missing')} />
                )
              }
            />
          ))}
        </ListGroup>
      )}
      {hasStarted && (
        <View style={styles.tiles}>
          <StatTile
            icon="account-multiple"
            label={t('season.entries')}
            value={formatNumber(season.entry_count)}
            style={styles.tile}
          />
          <StatTile
            icon="trophy"
            label={t('season.winners')}
            value={formatNumber(season.winner_count)}
            style={styles.tile}
          />
        </View>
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
  summary: {gap: spacing.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  tile: {flexGrow: 1, flexBasis: 120},
}));
