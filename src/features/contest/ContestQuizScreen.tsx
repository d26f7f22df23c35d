import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LiveSeason, useContest} from '../../api/contest';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {Quiz} from './components/Quiz';

export function ContestQuizScreen({navigation}: ScreenProps<'ContestQuiz'>) {
  const {t} = useTranslation('contest');
  const contestQuery = useContest();
  const liveSeason = contestQuery.data?.live_season;
  // The quiz keeps its season, and so its answers, when a sign-in or a refetch replaces the data.
  const [season, setSeason] = useState<LiveSeason>();
  if (!season && liveSeason && !liveSeason.result) {
    setSeason(liveSeason);
  }
  const openContest = () => navigation.popTo('Contest');

  if (season) {
    return <Quiz season={season} onExit={openContest} />;
  }
  return (
    <Screen title={t('title')}>
      <QueryBoundary query={contestQuery}>
        {() => (
          <EmptyState
            icon="flag-checkered"
            title={t(liveSeason ? 'banner.entered' : 'idle.title')}
            action={{label: t('quiz.backToContest'), onPress: openContest}}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
