import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {BusinessDetail, ProfileEdit} from '../../../api/businesses';
import type {WriteDefinition} from '../../../api/queuedWrites';
import {QueryStateScreen} from '../../../components/QueryStateScreen';
import {hasErrorStatus} from '../../../services/ApiError';
import type {ProfileSection} from '../profileForm';
import {ProfileEditor} from './ProfileEditor';

interface ProfileEditorBoundaryProps {
  query: UseQueryResult<BusinessDetail>;
  initialSection?: ProfileSection;
  write: WriteDefinition<ProfileEdit>;
}

/** The editor once the profile is available, and the query's state until then. */
export function ProfileEditorBoundary({
  query,
  ...editorProps
}: ProfileEditorBoundaryProps) {
  const {t} = useTranslation('businessProfile');
  if (query.data && !hasErrorStatus(query.error, 403)) {
    return <ProfileEditor business={query.data} {...editorProps} />;
  }
  return <QueryStateScreen title={t('editorTitle')} query={query} />;
}
