import {useTranslation} from 'react-i18next';
import {addVenueWrite} from '../../api/adminBusinesses';
import {useFormWrite} from '../../components/form/useFormWrite';
import {useToast} from '../../components/Toast';
import {createId} from '../../utils/ids';
import {ProfileWizard} from './components/ProfileWizard';

export function AdminVenueCreatorScreen({
  navigation,
}: ScreenProps<'AdminVenueCreator'>) {
  const {t} = useTranslation('adminBusinesses');
  const {failedInput, saveInput: addVenue} = useFormWrite(addVenueWrite);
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
      initialProfile={failedInput?.profile}
      onSubmit={profile =>
        addVenue({businessId: failedInput?.businessId ?? createId(), profile})
      }
      onFinish={showListedVenues}
    />
  );
}
