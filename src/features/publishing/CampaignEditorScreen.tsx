import {useTranslation} from 'react-i18next';
import {useManagedCampaigns} from '../../api/managedCampaigns';
import {CampaignForm} from './components/CampaignForm';
import {FormSourceLoader} from './components/FormSourceLoader';

export function CampaignEditorScreen({route}: ScreenProps<'CampaignEditor'>) {
  const {t} = useTranslation('campaignManager');
  const {businessId, editId, copyId, period = 'current'} = route.params;
  const query = useManagedCampaigns(businessId, period);

  return (
    <FormSourceLoader
      title={t('title')}
      query={query}
      editId={editId}
      copyId={copyId}>
      {({record, template}) => (
        <CampaignForm
          businessId={businessId}
          campaign={record}
          template={template}
        />
      )}
    </FormSourceLoader>
  );
}
