import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Feed} from '../../../api/feed';
import {CampaignCard} from '../../../components/CampaignCard';
import {ContestBanner} from '../../../components/ContestBanner';
import {EventCard} from '../../../components/EventCard';
import {GuideCard} from '../../../components/GuideCard';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {PlaceCard} from '../../../components/PlaceCard';
import {StoryRing} from '../../../components/StoryRing';
import {createStyles} from '../../../theme/createStyles';
import {Deck} from './Deck';
import {Strip} from './Strip';

export function FeedSections({feed}: {feed: Feed}) {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <StoryRing groups={feed.story_groups} style={styles.stories} />
      <Deck feed={feed} />
      <Strip
        title={t('sections.events')}
        items={feed.events}
        cardWidth={280}
        renderCard={(event, style) => <EventCard event={event} style={style} />}
        onSeeAll={() => navigation.navigate('Tabs', {screen: 'Events'})}
      />
      <Strip
        title={t('sections.campaigns')}
        items={feed.campaigns}
        cardWidth={232}
        renderCard={(campaign, style) => (
          <CampaignCard campaign={campaign} style={style} />
        )}
        onSeeAll={() => navigation.navigate('CampaignList')}
      />
      <View style={styles.entries}>
        {feed.contest && <ContestBanner contest={feed.contest} />}
        <ListGroup>
          <ListRow
            icon="star-four-points-outline"
            tone="accent"
            title={t('weeklyPicks.title')}
            subtitle={t('weeklyPicks.subtitle')}
            onPress={() => navigation.navigate('WeeklyPicks')}
          />
          {!feed.contest && (
            <ListRow
              icon="trophy-outline"
              tone="reward"
              title={t('nextContest.title')}
              subtitle={t('nextContest.subtitle')}
              onPress={() => navigation.navigate('Contest')}
            />
          )}
        </ListGroup>
      </View>
      <Strip
        title={t('sections.guides')}
        items={feed.guides}
        cardWidth={264}
        renderCard={(guide, style) => <GuideCard guide={guide} style={style} />}
        onSeeAll={() => navigation.navigate('GuideList')}
      />
      <Strip
        title={t('sections.places')}
        items={feed.places}
        cardWidth={248}
        renderCard={(place, style) => <PlaceCard place={place} style={style} />}
        onSeeAll={() => navigation.navigate('PlaceList')}
      />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  stories: {marginBottom: -spacing.sm},
  entries: {gap: spacing.md, paddingHorizontal: spacing.gutter},
}));
