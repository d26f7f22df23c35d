import {useNavigation} from '@react-navigation/native';
import type {ReviewTarget} from '../../api/reviews';
import {useMemberAction} from '../../services/useMemberAction';

/** Returns a function that opens the composer, with `stars` preselected. A guest signs in first. */
export function useOpenReviewComposer({targetType, targetId}: ReviewTarget) {
  const navigation = useNavigation();
  return useMemberAction((stars?: number) =>
    navigation.navigate('ReviewComposer', {targetType, targetId, stars}),
  );
}
