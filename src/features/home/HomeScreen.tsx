import {
  StackActions,
  useFocusEffect,
  useIsFocused,
} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCity} from '../../api/city';
import {type Feed, useFeed} from '../../api/feed';
import {useCityClock} from '../../api/useCityClock';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {useLanguage} from '../../i18n/useLanguage';
import {getServerNow} from '../../services/serverClock';
import {useAppSelector} from '../../store/hooks';
import {createStyles} from '../../theme/createStyles';
import {formatDate} from '../../utils/cityTime';
import {convertNameToUpperCase} from '../../utils/text';
import {EmptyCity} from './components/EmptyCity';
import {FeedSections} from './components/FeedSections';
import {HomeActions} from './components/HomeActions';
import {HomeSkeleton} from './components/HomeSkeleton';
import {isFeedEmpty, removeExpiredContent} from './feedContent';

export function HomeScreen({navigation}: ScreenProps<'Discover'>) {
  const isOnboardingComplete = useAppSelector(
    state => state.preferences.isOnboardingComplete,
  );
  // A launch link opens its screen above Home, so onboarding and the feed wait for a first visit.
  const [isVisited, setIsVisited] = useState(navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setIsVisited(true);
      if (!isOnboardingComplete) {
        navigation.dispatch(StackActions.replace('Onboarding'));
      }
    }, [isOnboardingComplete, navigation]),
  );
  return isOnboardingComplete && isVisited ? <Home /> : null;
}

function Home() {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const language = useLanguage();
  const {date, timeZone} = useCityClock();
  const city = useCity().data;
  const query = useFeed();
  const dateText = formatDate(date, 'weekdayDate', language, timeZone);

  const {isStale, refetch} = query;
  const refetchIfStale = useEffectEvent(
    () => isStale && refetch({cancelRefetch: false}),
  );
  // A tab stays mounted, so nothing else refetches on a return to it or at midnight.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused, date]);

  function renderFeed(fetchedFeed: Feed) {
    const feed = removeExpiredContent(fetchedFeed, getServerNow(), date);
    return (
      <>
        <OfflineBanner style={styles.banner} />
        {isFeedEmpty(feed) ? <EmptyCity /> : <FeedSections feed={feed} />}
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={
        city ? `${convertNameToUpperCase(city.name)} · ${dateText}` : dateText
      }
      headerVariant="large"
      actions={<HomeActions />}
      onRefresh={refetch}
      contentStyle={styles.content}>
      <QueryBoundary query={query} skeleton={<HomeSkeleton />}>
        {renderFeed}
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {gap: spacing.xl, paddingHorizontal: 0},
  banner: {marginHorizontal: spacing.gutter, marginBottom: -spacing.sm},
}));
