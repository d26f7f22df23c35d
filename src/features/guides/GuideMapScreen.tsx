import {useRef, useState} from 'react';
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
import type {MapViewHandle} from '../../platform/types';
import {StopRow} from './components/StopRow';
import {StopsMap} from './components/StopsMap';
import {buildStops, isMappedStop} from './guideStops';

/** About 300 m across, which separates the stops of one street. */
const STOP_REGION_SIZE = {latDelta: 0.003, lngDelta: 0.003};

export function GuideMapScreen({route}: ScreenProps<'GuideMap'>) {
  const {t} = useTranslation(['guides', 'common']);
  const {isMapAvailable} = usePlatform();
  const openDirections = useDirections();
  const query = useGuide(route.params.guideId);
  const [selectedKey, setSelectedKey] = useState<string>();
  const mapRef = useRef<MapViewHandle>(null);

  const stops = query.data ? buildStops(query.data).filter(isMappedStop) : [];
  const selectedIndex = Math.max(
    stops.findIndex(stop => stop.key === selectedKey),
    0,
  );
  const selectedStop = stops[selectedIndex];
  const nextStop = stops[(selectedIndex + 1) % stops.length];

  function showNextStop() {
    if (nextStop) {
      setSelectedKey(nextStop.key);
      mapRef.current?.animateToRegion({
        ...nextStop.coordinates,
        ...STOP_REGION_SIZE,
      });
    }
  }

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
                      onPress={showNextStop}
                    />
                  )}
                </ButtonRow>
              </>
            )
          }>
          {selectedStop && isMapAvailable ? (
            <StopsMap
              ref={mapRef}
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
