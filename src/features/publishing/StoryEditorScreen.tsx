import {useTranslation} from 'react-i18next';
import {useManagedStories} from '../../api/managedStories';
import {RecordLoader} from '../../components/form/RecordLoader';
import {StoryForm} from './components/StoryForm';

export function StoryEditorScreen({route}: ScreenProps<'StoryEditor'>) {
  const {t} = useTranslation('storyManager');
  const {businessId, editId, copyId, period = 'current'} = route.params;
  const query = useManagedStories(businessId, period);
  const sourceId = editId ?? copyId;
  if (!sourceId) {
    return <StoryForm businessId={businessId} />;
  }

  return (
    <RecordLoader
      title={t('title')}
      query={query}
      record={query.data?.find(({id}) => id === sourceId)}>
      {source =>
        editId ? (
          <StoryForm businessId={businessId} story={source} />
        ) : (
          <StoryForm businessId={businessId} template={source} />
        )
      }
    </RecordLoader>
  );
}
