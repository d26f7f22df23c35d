import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {type AdminBusiness, useAssignOwner} from '../../../api/adminBusinesses';
import {Avatar} from '../../../components/Avatar';
import {EmailField} from '../../../components/form/EmailField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {emailSchema} from '../../../utils/emailSchema';

const ownerSchema = z.object({email: emailSchema});

export function OwnerList({business}: {business: AdminBusiness}) {
  const {t} = useTranslation(['adminBusinesses', 'team']);
  const openUrl = useOpenUrl();
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <>
      <ListGroup
        title={t('owners')}
        footnote={business.owners.length === 0 ? t('noOwner') : undefined}>
        {business.owners.map(({display_name: name, email}) => (
          <ListRow
            key={email}
            leading={<Avatar name={name || email} size={36} />}
            title={name || t('team:unnamed')}
            subtitle={email}
            onPress={() => openUrl(`mailto:${encodeURIComponent(email)}`)}
          />
        ))}
        {business.invited_owner_emails.map(email => (
          <ListRow
            key={`invited:${email}`}
            icon="email-fast-outline"
            tone="neutral"
            title={email}
            subtitle={t('invited')}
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
