import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  type AdminBusiness,
  useAssignOwner,
  useRevokeOwnerInvitation,
} from '../../../api/adminBusinesses';
import {EmailField} from '../../../components/form/EmailField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {InvitationRow} from '../../../components/InvitationRow';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {OwnerRow} from '../../../components/OwnerRow';
import {emailSchema} from '../../../utils/emailSchema';

const ownerSchema = z.object({email: emailSchema});

export function OwnerList({business}: {business: AdminBusiness}) {
  const {t} = useTranslation('adminBusinesses');
  const revokeInvitation = useRevokeOwnerInvitation();
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <>
      <ListGroup
        title={t('owners')}
        footnote={business.owners.length === 0 ? t('noOwner') : undefined}>
        {business.owners.map(owner => (
          <OwnerRow key={owner.email} owner={owner} />
        ))}
        {business.owner_invitations.map(invitation => (
          <InvitationRow
            key={`invited:${invitation.email}`}
            invitation={invitation}
            onRevoke={sentInvitation =>
              revokeInvitation({businessId: business.id, ...sentInvitation})
            }
          />
        ))}
        <ListRow
          icon="account-plus-outline"
          title={t('assignOwner')}
          onPress={() => setIsAssigning(true)}
        />
      </ListGroup>
      {isAssigning && (
        <AssignOwnerSheet
          business={business}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}

interface AssignOwnerSheetProps {
  business: AdminBusiness;
  onClose: () => void;
}

function AssignOwnerSheet({business, onClose}: AssignOwnerSheetProps) {
  const {t} = useTranslation(['adminBusinesses', 'team']);
  const assignOwner = useAssignOwner();
  const form = useZodForm(ownerSchema, {email: ''});
  return (
    <FormSheet
      form={form}
      title={t('assignOwner')}
      subtitle={business.name}
      submitLabel={t('team:sendInvitation')}
      onSubmit={({email}) => assignOwner({businessId: business.id, email})}
      onClose={onClose}>
      <EmailField
        control={form.control}
        name="email"
        label={t('team:email')}
        hint={t('team:inviteHint')}
      />
    </FormSheet>
  );
}
