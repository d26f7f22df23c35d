import {useState} from 'react';
import {useBackKey} from '../../components/useBackKey';

import {useAppDispatch} from '../../store/hooks';
import {updatePreferences} from '../../store/preferencesSlice';
import {AccountStep} from './components/AccountStep';
import {InterestsStep} from './components/InterestsStep';
import {LocationStep} from './components/LocationStep';

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>) {
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);

  useBackKey(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined);

  function finishOnboarding(routeNames: ('Tabs' | 'SignIn')[]) {
    dispatch(updatePreferences({isOnboardingComplete: true}));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({name})),
    });
  }

  switch (stepIndex) {
    case 0:
      return <InterestsStep onNext={() => setStepIndex(1)} />;
    case 1:
      return (
        <LocationStep
          onBack={() => setStepIndex(0)}
          onNext={() => setStepIndex(2)}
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
