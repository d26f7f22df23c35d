import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useGuide} from '../../api/guides';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {DetailBoundary} from '../../components/DetailBoundary';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useDirections} from '../../components/useDirections';
import {usePlatform} from '../../platform/PlatformContext';
import {StopRow} from './components/StopRow';
import {StopsMap} from './components/StopsMap';
import {buildStops, isMappedStop} from './guideStops';

export function GuideMapScreen({route}: ScreenProps<'GuideMap'>) {
  const {t} = useTranslation(['guides', 'common']);
  const {isMapAvailable} = usePlatform();
  const openDirections = useDirections();
  const query = useGuide(route.params.guideId);
  const [selectedKey, setSelectedKey] = useState<string>();

  const stops = query.data ? buildStops(query.data).filter(isMappedStop) : [];
  const selectedIndex = Math.max(
    stops.findIndex(stop => stop.key === selectedKey),
    0,
  );
  const selectedStop = stops[selectedIndex];
  const nextStop = stops[(selectedIndex + 1) % stops.length];

  return (
    <DetailBoundary query={query} title={t('kinds.guide')}>
      {guide => (
        <Screen
          title={guide.title}
          isScrollable={false}
          footer={
            selectedStop && (
              <>
                <StopRow stop={{...selectedStop, note: ''}} />
                <ButtonRow>
                  <Button
                    label={t('common:actions.directions')}
                    icon="directions"
                    onPress={() =>
                      openDirections(
                        selectedStop.coordinates,
                        selectedStop.target.summary.id,
                      )
                    }
                  />
                  {stops.length > 1 && (
                    <Button
                      label={t('nextStop')}
                      icon="arrow-right"
                      variant="secondary"
                      onPress={() => setSelectedKey(nextStop?.key)}
                    />
                  )}
                </ButtonRow>
              </>
            )
          }>
          {selectedStop && isMapAvailable ? (
            <StopsMap
              title={guide.title}
              stops={stops}
              selectedKey={selectedStop.key}
              onSelect={setSelectedKey}
              style={styles.map}
            />
          ) : (
            <EmptyState icon="map-outline" tone="neutral" title={t('noMap')} />
          )}
        </Screen>
      )}
    </DetailBoundary>
  );
}

const styles = StyleSheet.create({map: {flex: 1}});
