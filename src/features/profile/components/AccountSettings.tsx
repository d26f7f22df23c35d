import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/account';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {NameSheet} from './NameSheet';

export function AccountSettings({account}: {account: Account}) {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="account-outline"
          title={t('settings.name')}
          subtitle={account.display_name || t('addName')}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon="bell-outline"
          title={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="account-cancel-outline"
          title={t('settings.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="shield-account-outline"
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('AccountPrivacy')}
        />
      </ListGroup>
      {isEditingName && (
        <NameSheet
          currentName={account.display_name}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
