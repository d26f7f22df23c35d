import {useNavigation} from '@react-navigation/native';
import {useDiscardGuard} from './useDiscardGuard';
import {useToast} from '../Toast';
import {useApiErrors} from '../../services/useApiErrors';

/**
 * Guards unsaved input. The returned function leaves the screen once `write`
 * is stored in the queue, and keeps the form open if storing fails.
 */
export function useFormExit(
  isDirty: boolean,
): (write: Promise<void>) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();
  const {allowLeave} = useDiscardGuard(isDirty);

  return async write => {
    try {
      await write;
    } catch (error) {
      showToast({tone: 'warning', message: getErrorMessage(error)});
      return;
    }
    allowLeave();
    navigation.goBack();
  };
}
