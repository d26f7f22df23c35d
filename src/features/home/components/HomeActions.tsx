import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useUnreadCount} from '../../../api/notifications';
import {IconButton} from '../../../components/IconButton';

export function HomeActions() {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <>
      <IconButton
        icon="magnify"
        label={t('common:actions.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('inboxUnread', {count}) : t('inbox')}
        badgeCount={count}
        onPress={() => navigation.navigate('Inbox')}
      />
      <IconButton
        icon="account-outline"
        label={t('profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
}
