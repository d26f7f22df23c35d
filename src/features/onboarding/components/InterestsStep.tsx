import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CardFan} from '../../../components/CardFan';
import {InterestPicker} from '../../../components/InterestPicker';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {updatePreferences} from '../../../store/preferencesSlice';
import {type Interest, interestVisuals} from '../../../theme/visuals';
import {StepLayout} from './StepLayout';

const SAMPLE_INTERESTS: Interest[] = ['local_food', 'nature', 'music'];

export function InterestsStep({onNext}: {onNext: () => void}) {
  const {t} = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const interests = useAppSelector(state => state.preferences.guestInterests);
  const count = interests.length;
  // The fan shows the latest choices, and samples in the positions that remain.
  const [center, left, right] = [
    ...new Set([...interests].reverse().concat(SAMPLE_INTERESTS)),
  ] as [Interest, Interest, Interest];

  return (
    <StepLayout
      stepIndex={0}
      illustration={
        <CardFan
          left={interestVisuals[left]}
          center={interestVisuals[center]}
          right={interestVisuals[right]}
        />
      }
      overline={t('interests.overline')}
      title={t('interests.title')}
      message={t('interests.message')}
      footer={
        <Button
          variant={count > 0 ? 'primary' : 'secondary'}
          label={count > 0 ? t('interests.next', {count}) : t('interests.skip')}
          onPress={onNext}
        />
      }>
      <InterestPicker
        value={interests}
        onChange={guestInterests =>
          dispatch(updatePreferences({guestInterests}))
        }
      />
    </StepLayout>
  );
}
