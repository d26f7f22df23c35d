import {useEffect} from 'react';

import {useUpdateAccount} from '../../api/account';
import {getLanguage, i18n} from '../../i18n/i18n';
import {useIsMember} from '../../store/sessionSlice';

/** Sends a change of the app's language to the server, which writes emails in it. */
export function AccountLanguageSync() {
  const isMember = useIsMember();
  const updateAccount = useUpdateAccount();

  useEffect(() => {
    if (!isMember) {
      return;
    }
    const sendLanguage = () => updateAccount({language: getLanguage()});
    i18n.on('languageChanged', sendLanguage);
    return () => i18n.off('languageChanged', sendLanguage);
  }, [isMember, updateAccount]);

  return null;
}
