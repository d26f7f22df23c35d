import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TeamRole} from '../../../api/team';
import type {IconName} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';

export const TEAM_ROLES = ['cashier', 'staff', 'owner'] as const;

const roleIcons: Record<TeamRole, IconName> = {
  cashier: 'qrcode-scan',
  staff: 'badge-account-outline',
  owner: 'key-outline',
};

interface RolePickerProps {
  value: TeamRole;
  onChange: (role: TeamRole) => void;
}

export function RolePicker({value, onChange}: RolePickerProps) {
  const {t} = useTranslation('team');
  return (
    <View role="radiogroup" aria-label={t('role')}>
      <ListGroup title={t('role')}>
        {TEAM_ROLES.map(role => (
          <ListRow
            key={role}
            icon={roleIcons[role]}
            title={t(`roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
