import {useState} from 'react';

import {useAccount, useUpdateAccount} from '../../api/account';
import {useBackKey} from '../../components/useBackKey';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updatePreferences} from '../../store/preferencesSlice';
import {useIsMember} from '../../store/sessionSlice';
import {AccountStep} from './components/AccountStep';
import {InterestsStep} from './components/InterestsStep';
import {LocationStep} from './components/LocationStep';

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>) {
  const dispatch = useAppDispatch();
  // A link can lead to sign-in first, and iOS keeps the keychain's session across a reinstall.
  const isMember = useIsMember();
  const account = useAccount().data;
  const updateAccount = useUpdateAccount();
  const chosenInterests = useAppSelector(
    state => state.preferences.guestInterests,
  );
  const [stepIndex, setStepIndex] = useState(0);

  useBackKey(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined);

  function finishOnboarding(routeNames: ('Tabs' | 'SignIn')[]) {
    dispatch(updatePreferences({isOnboardingComplete: true}));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({name})),
    });
  }

  async function finishAsMember() {
    if (account && chosenInterests.length > 0) {
      const interests = [
        ...new Set([...account.interests, ...chosenInterests]),
      ];
      await updateAccount({interests});
      dispatch(updatePreferences({guestInterests: []}));
    }
    finishOnboarding(['Tabs']);
  }

  switch (stepIndex) {
    case 0:
      return <InterestsStep onNext={() => setStepIndex(1)} />;
    case 1:
      return (
        <LocationStep
          onBack={() => setStepIndex(0)}
          onNext={isMember ? finishAsMember : () => setStepIndex(2)}
        />
      );
    default:
      return (
        <AccountStep
          onBack={() => setStepIndex(1)}
          onSignIn={() => finishOnboarding(['Tabs', 'SignIn'])}
          onContinueAsGuest={() => finishOnboarding(['Tabs'])}
        />
      );
  }
}
