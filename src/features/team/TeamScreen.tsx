import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBusinessName} from '../../api/businesses';
import {useRevokeInvitation, useTeam} from '../../api/team';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {InvitationRow} from '../../components/InvitationRow';
import {ListGroup} from '../../components/ListGroup';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {InviteSheet} from './components/InviteSheet';
import {MemberRow} from './components/MemberRow';

export function TeamScreen({route}: ScreenProps<'Team'>) {
  const {t} = useTranslation('team');
  const {businessId} = route.params;
  const businessName = useBusinessName(businessId);
  const query = useTeam(businessId);
  const revokeInvitation = useRevokeInvitation();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title={t('title')}
      subtitle={businessName}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            label={t('invite')}
            icon="account-plus-outline"
            onPress={() => setIsInviting(true)}
          />
        )
      }>
      <OfflineBanner />
      <QueryBoundary query={query}>
        {({members, invitations}) => (
          <>
            <ListGroup title={t('members')}>
              {members.map(member => (
                <MemberRow
                  key={member.id}
                  businessId={businessId}
                  member={member}
                />
              ))}
            </ListGroup>
            {invitations.length > 0 && (
              <ListGroup title={t('invitations')}>
                {invitations.map(invitation => (
                  <InvitationRow
                    key={invitation.email}
                    invitation={invitation}
                    onRevoke={sentInvitation =>
                      revokeInvitation({businessId, ...sentInvitation})
                    }
                  />
                ))}
              </ListGroup>
            )}
            {members.length === 1 && invitations.length === 0 && (
              <EmptyState
                icon="account-group-outline"
                title={t('aloneTitle')}
                message={t('aloneMessage')}
              />
            )}
          </>
        )}
      </QueryBoundary>
      {isInviting && (
        <InviteSheet
          businessId={businessId}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Screen>
  );
}
