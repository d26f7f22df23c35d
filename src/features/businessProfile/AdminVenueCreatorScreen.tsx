import {useTranslation} from 'react-i18next';
import {useAddVenue} from '../../api/adminBusinesses';
import {useToast} from '../../components/Toast';
import {createId} from '../../utils/ids';
import {ProfileWizard} from './components/ProfileWizard';

export function AdminVenueCreatorScreen({
  navigation,
}: ScreenProps<'AdminVenueCreator'>) {
  const {t} = useTranslation('adminBusinesses');
  const addVenue = useAddVenue();
  const showToast = useToast();

  function showListedVenues() {
    showToast({message: t('added')});
    navigation.popTo('AdminBusinesses', {status: 'approved'});
  }

  return (
    <ProfileWizard
      title={t('add')}
      submitLabel={t('publish')}
      audience="editor"
      onSubmit={profile => addVenue({businessId: createId(), profile})}
      onFinish={showListedVenues}
    />
  );
}
