import {useTranslation} from 'react-i18next';
import {type ReportedStory, useDecideStory} from '../../../api/moderation';
import {useCityDates} from '../../../api/useCityDates';
import {Card} from '../../../components/Card';
import {IconLabel} from '../../../components/IconLabel';
import {StoryFrame} from '../../../components/StoryFrame';
import {createStyles} from '../../../theme/createStyles';
import {ReportDecision} from './ReportDecision';

export function ReportedStoryCard({story}: {story: ReportedStory}) {
  const {t} = useTranslation(['moderation', 'stories']);
  const styles = useStyles();
  const {formatDateTime} = useCityDates();
  const decideStory = useDecideStory();
  const {name} = story.venue;
  return (
    <Card style={styles.card}>
      <StoryFrame
        photo={story.photo}
        venueName={name}
        caption={story.caption}
      />
      <IconLabel icon="storefront-outline" label={name} />
      <IconLabel
        icon="clock-outline"
        label={formatDateTime(story.created_at)}
      />
      {story.status === 'hidden' && (
        <IconLabel icon="eye-off-outline" label={t('hiddenStory')} />
      )}
      <ReportDecision
        contentType="story"
        name={name}
        reasonLabels={story.report_reasons.map(reason =>
          t(`stories:report.reasons.${reason}`),
        )}
        onDecide={(decision, onDelivery) =>
          decideStory({...decision, id: story.id, name}, onDelivery)
        }
      />
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({card: {gap: spacing.md}}));
