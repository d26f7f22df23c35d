import {useRoute} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../api/account';
import {useMyBusinesses} from '../api/myBusinesses';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {SignInPrompt} from '../components/SignInPrompt';
import {useAccountId, useIsMember} from '../store/sessionSlice';

type RequiredRole = NonNullable<FeatureRoute['requiredRole']>;

interface GateProps {
  children: ReactElement;
}

/**
 * Replaces a screen for a guest, or for a member who is known to lack `role`.
 * While the role is unknown, as it can be offline, the screen is shown.
 */
export function RoleGate({role, children}: GateProps & {role: RequiredRole}) {
  const accountId = useAccountId();
  if (accountId === null) {
    return <DeniedScreen role={role} />;
  }
  const Gate = role === 'editor' ? EditorGate : StaffGate;
  return <Gate key={accountId}>{children}</Gate>;
}

/** Once `hasRole` has been true, a revoked role does not unmount the form and its input. */
function useIsDenied(hasRole: boolean | undefined): boolean {
  const [wasGranted, setWasGranted] = useState(false);
  if (hasRole && !wasGranted) {
    setWasGranted(true);
  }
  return hasRole === false && !wasGranted;
}

function EditorGate({children}: GateProps) {
  const {data: account} = useAccount();
  const isDenied = useIsDenied(account && account.role === 'admin');
  return isDenied ? <DeniedScreen role="editor" /> : children;
}

function StaffGate({children}: GateProps) {
  const params: {businessId?: string} | undefined = useRoute().params;
  const isDenied = useIsDenied(
    useMyBusinesses().data?.businesses.some(
      ({id, role}) => id === params?.businessId && role !== 'cashier',
    ),
  );
  return isDenied ? <DeniedScreen role="staff" /> : children;
}

function DeniedScreen({role}: {role: RequiredRole}) {
  const {t} = useTranslation(['app', 'adminConsole', 'businessConsole']);
  const isMember = useIsMember();
  return (
    <Screen
      title={t(
        role === 'editor' ? 'adminConsole:title' : 'businessConsole:title',
      )}>
      {isMember ? (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('query.deniedTitle')}
          message={t(`requiredRoles.${role}`)}
        />
      ) : (
        <SignInPrompt message={t(`requiredRoles.${role}`)} />
      )}
    </Screen>
  );
}
