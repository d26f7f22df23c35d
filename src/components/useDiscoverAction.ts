import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** Returns an empty state's action that leads to the Discover tab. */
export function useDiscoverAction() {
  const {t} = useTranslation('content');
  const navigation = useNavigation();
  return {
    label: t('backToDiscover'),
    onPress: () =>
      navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true}),
  };
}
