import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';

export function NotFoundScreen() {
  const {t} = useTranslation('app');
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        icon="compass-off-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () =>
            navigation.dispatch(
              StackActions.popTo('Tabs', {screen: 'Discover'}),
            ),
        }}
      />
    </Screen>
  );
}
