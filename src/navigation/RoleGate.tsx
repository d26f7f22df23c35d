import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../api/account';
import {useMyBusinesses} from '../api/myBusinesses';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {SignInPrompt} from '../components/SignInPrompt';
import {useIsMember} from '../store/sessionSlice';

type RequiredRole = NonNullable<FeatureRoute['requiredRole']>;

interface GateProps {
  children: ReactElement;
}

/**
 * Replaces a screen for a guest, or for a member who is known to lack `role`.
 * While the role is unknown, as it can be offline, the screen is shown.
 */
export function RoleGate({role, children}: GateProps & {role: RequiredRole}) {
  const isMember = useIsMember();
  if (!isMember) {
    return <DeniedScreen role={role} />;
  }
  return role === 'editor' ? (
    <EditorGate>{children}</EditorGate>
  ) : (
    <StaffGate>{children}</StaffGate>
  );
}

function EditorGate({children}: GateProps) {
  const isDenied = useAccount().data?.role === 'member';
  return isDenied ? <DeniedScreen role="editor" /> : children;
}

function StaffGate({children}: GateProps) {
  const params: {businessId?: string} | undefined = useRoute().params;
  const isDenied = useMyBusinesses().data?.businesses.every(
    ({id, role}) => id !== params?.businessId || role === 'cashier',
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
