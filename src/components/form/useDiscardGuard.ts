import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../ConfirmDialog';

/** Returns a function that asks whether to discard unsaved input, for a form in a sheet. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `isDirty`: by the back button, the
 * swipe or the Android back key. Call `allowLeave` after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): {allowLeave: () => void} {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  // Editing again after a save restores the guard.
  useEffect(() => {
    if (isDirty) {
      isLeaveAllowedRef.current = false;
    }
  }, [isDirty]);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  return {allowLeave};
}
