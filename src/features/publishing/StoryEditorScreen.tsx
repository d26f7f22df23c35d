import {useTranslation} from 'react-i18next';
import {useManagedStories} from '../../api/managedStories';
import {FormSourceLoader} from './components/FormSourceLoader';
import {StoryForm} from './components/StoryForm';

export function StoryEditorScreen({route}: ScreenProps<'StoryEditor'>) {
  const {t} = useTranslation('storyManager');
  const {businessId, editId, copyId, period = 'current'} = route.params;
  const query = useManagedStories(businessId, period);

  return (
    <FormSourceLoader
      title={t('title')}
      query={query}
      editId={editId}
      copyId={copyId}>
      {({record, template}) => (
        <StoryForm businessId={businessId} story={record} template={template} />
      )}
    </FormSourceLoader>
  );
}
