import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useAppSelector} from '../../store/hooks';

/** Opens sign-in above the current screen, which keeps its input, when the server ends the session. */
export function SessionExpiryNotifier() {
  const navigation = useNavigation();
  const isExpired = useAppSelector(state => state.session.isExpired);

  useEffect(() => {
    if (isExpired) {
      navigation.navigate('SignIn');
    }
  }, [isExpired, navigation]);

  return null;
}
