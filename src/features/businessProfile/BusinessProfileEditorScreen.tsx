import {saveProfileWrite, useBusinessProfile} from '../../api/businesses';
import {ProfileEditorBoundary} from './components/ProfileEditorBoundary';
import {PROFILE_SECTIONS} from './profileForm';

export function BusinessProfileEditorScreen({
  route: {params},
}: ScreenProps<'BusinessProfileEditor'>) {
  const query = useBusinessProfile(params.businessId);
  // A link can carry any text as `section`.
  const initialSection = PROFILE_SECTIONS.find(
    section => section === params.section,
  );
  return (
    <ProfileEditorBoundary
      query={query}
      initialSection={initialSection}
      write={saveProfileWrite}
    />
  );
}
