import {useEffect} from 'react';

import {useUpdateAccount} from '../../api/account';
import {useLanguage} from '../../i18n/useLanguage';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updatePreferences} from '../../store/preferencesSlice';
import {useIsMember} from '../../store/sessionSlice';

/**
 * Sends a change of the app's language to the server, which writes emails and
 * notifications in it. The phone's language changes between two launches.
 */
export function AccountLanguageSync() {
  const dispatch = useAppDispatch();
  const isMember = useIsMember();
  const language = useLanguage();
  const lastAppliedLanguage = useAppSelector(
    state => state.preferences.lastAppliedLanguage,
  );
  const updateAccount = useUpdateAccount();

  useEffect(() => {
    if (language === lastAppliedLanguage) {
      return;
    }
    dispatch(updatePreferences({lastAppliedLanguage: language}));
    if (isMember && lastAppliedLanguage !== null) {
      updateAccount({language});
    }
  }, [dispatch, isMember, language, lastAppliedLanguage, updateAccount]);

  return null;
}
