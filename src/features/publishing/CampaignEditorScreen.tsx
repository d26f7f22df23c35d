import {useTranslation} from 'react-i18next';
import {useManagedCampaigns} from '../../api/managedCampaigns';
import {RecordLoader} from '../../components/form/RecordLoader';
import {CampaignForm} from './components/CampaignForm';

export function CampaignEditorScreen({route}: ScreenProps<'CampaignEditor'>) {
  const {t} = useTranslation('campaignManager');
  const {businessId, editId, copyId, period = 'current'} = route.params;
  const query = useManagedCampaigns(businessId, period);
  const sourceId = editId ?? copyId;
  if (!sourceId) {
    return <CampaignForm businessId={businessId} />;
  }

  return (
    <RecordLoader
      title={t('title')}
      query={query}
      record={query.data?.find(({id}) => id === sourceId)}>
      {source =>
        editId ? (
          <CampaignForm businessId={businessId} campaign={source} />
        ) : (
          <CampaignForm businessId={businessId} template={source} />
        )
      }
    </RecordLoader>
  );
}
