import {useTranslation} from 'react-i18next';
import {useBusinessName} from '../../api/businesses';
import {
  type ManagedStory,
  useEndStory,
  useManagedStories,
} from '../../api/managedStories';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {ManagedList} from '../../components/ManagedList';
import {PeriodScreen} from './components/PeriodScreen';
import {StoryRow} from './components/StoryRow';
import {UnlistedNotice} from './components/UnlistedNotice';
import {isModerated, MAX_CURRENT_STORY_COUNT} from './storyForm';
import {usePeriodList} from './usePeriodList';

export function StoryManagerScreen({
  route,
  navigation,
}: ScreenProps<'StoryManager'>) {
  const {t} = useTranslation(['storyManager', 'stories']);
  const {businessId} = route.params;
  const endStory = useEndStory();
  const {period, setPeriod, openEditor, buildActions} = usePeriodList(source =>
    navigation.navigate('StoryEditor', {businessId, ...source}),
  );
  const query = useManagedStories(businessId, period);
  const currentStories = useManagedStories(businessId, 'current').data;
  const isAtLimit = (currentStories?.length ?? 0) >= MAX_CURRENT_STORY_COUNT;
  const limitMessage = t('stories:errors.story_limit_reached', {
    limit: MAX_CURRENT_STORY_COUNT,
  });

  function findRepostRefusal(story: ManagedStory): string | undefined {
    if (isModerated(story)) {
      return t('stories:errors.story_moderated');
    }
    if (!story.photo) {
      return t('photoExpired');
    }
    return isAtLimit ? limitMessage : undefined;
  }

  function getActions(story: ManagedStory) {
    const repostRefusal = findRepostRefusal(story);
    return buildActions(story.id, {
      edit: {
        title: t('edit'),
        subtitle: isModerated(story)
          ? t('stories:errors.story_moderated')
          : undefined,
        disabled: isModerated(story),
      },
      duplicate: {
        title: t('repost'),
        subtitle: repostRefusal ?? t('repostHint'),
        disabled: Boolean(repostRefusal),
      },
      end: {
        icon: 'stop-circle-outline',
        title: t('end.action'),
        confirmation: {title: t('end.title'), message: t('end.message')},
        onConfirm: () => endStory({businessId, story}),
      },
    });
  }

  return (
    <PeriodScreen
      title={t('title')}
      subtitle={useBusinessName(businessId)}
      query={query}
      period={period}
      onPeriodChange={setPeriod}
      createAction={{
        label: t('create'),
        disabled: isAtLimit,
        onPress: () => openEditor(),
      }}>
      <ManagedList
        query={query}
        writeTypePrefix="stories."
        notices={
          <>
            <UnlistedNotice businessId={businessId} />
            {isAtLimit && <Banner tone="neutral" message={limitMessage} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="camera-outline"
            title={t(`empty.${period}.title`)}
            message={t(`empty.${period}.message`)}
          />
        }
        getTitle={story => story.caption || t('untitled')}
        getActions={getActions}
        renderRow={(story, options) => (
          <StoryRow
            story={story}
            isCurrent={period === 'current'}
            {...options}
          />
        )}
      />
    </PeriodScreen>
  );
}
