import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {usePlatform} from '../../../platform/PlatformContext';
import {NearbyIllustration} from './NearbyIllustration';
import {StepLayout} from './StepLayout';

interface LocationStepProps {
  onBack: () => void;
  onNext: () => void;
}

export function LocationStep({onBack, onNext}: LocationStepProps) {
  const {t} = useTranslation('onboarding');
  const {permissions} = usePlatform();

  async function requestPermission() {
    await permissions.request('location');
    onNext();
  }

  return (
    <StepLayout
      stepIndex={1}
      illustration={<NearbyIllustration />}
      title={t('location.title')}
      message={t('location.message')}
      onBack={onBack}
      footer={
        <>
          <Button
            icon="crosshairs-gps"
            label={t('location.allow')}
            onPress={requestPermission}
          />
          <Button variant="plain" label={t('location.skip')} onPress={onNext} />
        </>
      }>
      <ListGroup>
        <ListRow
          icon="map-marker-distance"
          tone="accent"
          title={t('location.distances')}
        />
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('location.privacy')}
        />
      </ListGroup>
    </StepLayout>
  );
}
