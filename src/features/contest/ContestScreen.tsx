import {useTranslation} from 'react-i18next';
import {useAccount} from '../../api/account';
import {useContest} from '../../api/contest';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonList} from '../../components/Skeleton';
import {useSeasonTimeLeft} from '../../components/useSeasonTimeLeft';
import {useSetSubscription} from '../../components/useSetSubscription';
import {BetweenSeasons} from './components/BetweenSeasons';
import {EntryResult} from './components/EntryResult';
import {SeasonHero} from './components/SeasonHero';
import {SeasonRewards, SeasonRules} from './components/SeasonSections';

export function ContestScreen({navigation}: ScreenProps<'Contest'>) {
  const {t} = useTranslation('contest');
  const contestQuery = useContest();
  const isEditor = useAccount().data?.role === 'admin';
  // A cached season can end while the phone is offline.
  const timeLeft = useSeasonTimeLeft(contestQuery.data?.live_season?.ends_at);
  const season = timeLeft ? contestQuery.data?.live_season : null;
  const canEnter = Boolean(season && !season.result && !isEditor);
  const setSubscription = useSetSubscription('contest_notify');

  return (
    <Screen
      title={t('title')}
      onRefresh={contestQuery.refetch}
      scrollKey={season?.result ? 'result' : 'season'}
      footer={
        canEnter && (
          <Button
            label={t('start')}
            onPress={() => navigation.navigate('ContestQuiz')}
          />
        )
      }>
      <OfflineBanner message={canEnter ? t('offline') : undefined} />
      <QueryBoundary
        query={contestQuery}
        skeleton={
          <>
            <Skeleton height={240} radius={24} />
            <SkeletonList rowCount={3} />
          </>
        }>
        {contest =>
          season && timeLeft ? (
            <>
              {season.result ? (
                <EntryResult season={season} result={season.result} />
              ) : (
                <>
                  <SeasonHero
                    title={season.title}
                    message={season.description}
                    facts={[timeLeft, t('facts.questions'), t('facts.entry')]}
                  />
                  {isEditor && (
                    <Banner tone="neutral" message={t('editorNote')} />
                  )}
                </>
              )}
              <SeasonRewards season={season} />
              <SeasonRules season={season} />
            </>
          ) : (
            <BetweenSeasons
              contest={contest}
              onNotifyChange={setSubscription}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
