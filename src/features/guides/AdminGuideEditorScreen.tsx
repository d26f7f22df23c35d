import {useTranslation} from 'react-i18next';
import {useAdminGuide} from '../../api/adminGuides';
import {RecordLoader} from '../../components/form/RecordLoader';
import {GuideForm} from './components/GuideForm';

export function AdminGuideEditorScreen({
  route,
}: ScreenProps<'AdminGuideEditor'>) {
  const guideId = route.params?.guideId;
  return guideId ? <SavedGuideForm guideId={guideId} /> : <GuideForm />;
}

/** Waits for the refetch, since an edit of an outdated cached copy would end in a conflict. */
function SavedGuideForm({guideId}: {guideId: string}) {
  const {t} = useTranslation('adminGuides');
  const query = useAdminGuide(guideId);
  return (
    <RecordLoader
      title={t('edit')}
      query={query}
      record={query.isFetching ? undefined : query.data}>
      {guide => <GuideForm guide={guide} />}
    </RecordLoader>
  );
}
