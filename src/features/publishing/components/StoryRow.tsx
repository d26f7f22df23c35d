import {useTranslation} from 'react-i18next';
import type {ManagedStory} from '../../../api/managedStories';
import {useCityDates} from '../../../api/useCityDates';
import {Badge} from '../../../components/Badge';
import type {ManagedRowOptions} from '../../../components/ManagedList';
import {MediaRow} from '../../../components/MediaRow';
import {Text} from '../../../components/Text';
import {contentVisuals} from '../../../theme/visuals';
import {isModerated} from '../storyForm';

interface StoryRowProps extends ManagedRowOptions {
  story: ManagedStory;
  isCurrent: boolean;
}

export function StoryRow({story, isCurrent, ...options}: StoryRowProps) {
  const {t} = useTranslation('storyManager');
  const {formatRelativeDay, formatTime} = useCityDates();
  const formatMoment = (instant: string) =>
    `${formatRelativeDay(instant)} ${formatTime(instant)}`;

  return (
    <MediaRow
      {...options}
      image={story.photo}
      visual={contentVisuals.image}
      texts={
        <>
          <Text variant="cardTitle" numberOfLines={2}>
            {story.caption || t('untitled')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isCurrent
              ? t('endsAt', {time: formatMoment(story.expires_at)})
              : t('postedAt', {time: formatMoment(story.created_at)})}
          </Text>
          <StatusBadge story={story} isCurrent={isCurrent} />
        </>
      }
    />
  );
}

function StatusBadge({
  story,
  isCurrent,
}: Pick<StoryRowProps, 'story' | 'isCurrent'>) {
  const {t} = useTranslation('storyManager');
  if (isModerated(story)) {
    const status =
      story.status === 'hidden' || story.status === 'removed'
        ? story.status
        : 'reported';
    return (
      <Badge
        label={t(`statuses.${status}`)}
        icon="flag-outline"
        tone="warning"
      />
    );
  }
  return isCurrent ? (
    <Badge label={t('statuses.current')} icon="eye-outline" tone="success" />
  ) : (
    <Badge label={t('statuses.ended')} />
  );
}
