import {useEffect, useState} from 'react';

import {useAccount, useUpdateAccount, type Account} from '../../api/account';
import {getLanguage} from '../../i18n/i18n';
import {isSessionExpired, signOut} from '../../services/session';
import {settleDeferredAction} from '../../services/useMemberAction';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updatePreferences} from '../../store/preferencesSlice';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {WelcomeStep} from './components/WelcomeStep';

/** Leaving without signing in turns an expired session into a guest's. */
function handleScreenClose() {
  if (isSessionExpired()) {
    signOut();
  }
  settleDeferredAction();
}

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const [step, setStep] = useState<'email' | 'code' | 'welcome'>('email');
  const previousAccount = useAccount().data;
  const [email, setEmail] = useState(previousAccount?.email ?? '');
  const dispatch = useAppDispatch();
  const updateAccount = useUpdateAccount();
  const guestInterests = useAppSelector(
    state => state.preferences.guestInterests,
  );
  const closeScreen = () => navigation.goBack();

  useEffect(() => handleScreenClose, []);

  async function adoptGuestPreferences(account: Account) {
    if (account.interests.length === 0 && guestInterests.length > 0) {
      await updateAccount({interests: guestInterests});
      dispatch(updatePreferences({guestInterests: []}));
    }
    if (account.language !== getLanguage()) {
      await updateAccount({language: getLanguage()});
    }
  }

  async function finishSignIn(account: Account) {
    await adoptGuestPreferences(account);
    if (account.display_name === '') {
      setStep('welcome');
    } else {
      closeScreen();
    }
  }

  switch (step) {
    case 'email':
      return (
        <EmailStep
          initialEmail={email}
          onCodeSent={address => {
            setEmail(address);
            setStep('code');
          }}
          onContinueAsGuest={closeScreen}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          onSignedIn={finishSignIn}
          onChangeEmail={() => setStep('email')}
        />
      );
    case 'welcome':
      return <WelcomeStep onComplete={closeScreen} />;
  }
}
