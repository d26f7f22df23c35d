import {editVenueWrite, useAdminBusiness} from '../../api/adminBusinesses';
import {ProfileEditorBoundary} from './components/ProfileEditorBoundary';

export function AdminVenueEditorScreen({
  route,
}: ScreenProps<'AdminVenueEditor'>) {
  const query = useAdminBusiness(route.params.businessId);
  return <ProfileEditorBoundary query={query} write={editVenueWrite} />;
}
