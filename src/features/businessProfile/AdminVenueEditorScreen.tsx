import {useAdminBusiness, useEditVenue} from '../../api/adminBusinesses';
import {ProfileEditorBoundary} from './components/ProfileEditorBoundary';

export function AdminVenueEditorScreen({
  route,
}: ScreenProps<'AdminVenueEditor'>) {
  const query = useAdminBusiness(route.params.businessId);
  const editVenue = useEditVenue();
  return <ProfileEditorBoundary query={query} onSave={editVenue} />;
}
