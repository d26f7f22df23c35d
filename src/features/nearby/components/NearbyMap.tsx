import {
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {Pin} from '../../../api/nearby';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {MapPin} from '../../../components/MapPin';
import {MarkerHitArea} from '../../../components/MarkerHitArea';
import {usePlatform} from '../../../platform/PlatformContext';
import type {
  Coordinates,
  MapMarker,
  MapRegion,
  MapViewHandle,
} from '../../../platform/types';
import {applyOpacity} from '../../../theme/colors';
import {useTheme} from '../../../theme/ThemeProvider';
import {
  buildPinIndex,
  type Cluster,
  getClusterPins,
  getExpansionRegion,
  getRadiusRegion,
  getVisibleGroups,
} from '../clusters';
import {pinVisuals} from '../filters';
import {type MapFrame, panToUncover} from '../pinVisibility';
import {ClusterBubble, SELECTED_MARKER_SIZE} from './ClusterBubble';

const CLOSE_RADIUS_KM = 0.3;

export interface NearbyMapHandle {
  showRadius(): void;
  showPosition(position: Coordinates): void;
  /** Pans only if an overlay of `frame` covers `position`. */
  uncoverPosition(position: Coordinates, frame: MapFrame): void;
}

interface NearbyMapProps {
  ref: Ref<NearbyMapHandle>;
  center: Coordinates;
  radiusKm: number;
  pins: readonly Pin[];
  selectedPinId: string | null;
  showsUserLocation: boolean;
  onSelectPin: (pinId: string | null) => void;
}

export function NearbyMap({
  ref,
  center: {lat, lng},
  radiusKm,
  pins,
  selectedPinId,
  showsUserLocation,
  onSelectPin,
}: NearbyMapProps) {
  const {t} = useTranslation('nearby');
  const {scheme, colors, tones} = useTheme();
  const {MapView} = usePlatform();
  const {width} = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const radiusRegion = useMemo(
    () => getRadiusRegion({lat, lng}, radiusKm),
    [lat, lng, radiusKm],
  );
  const [region, setRegion] = useState(radiusRegion);
  // Ahead of `region` while the map animates.
  const targetRegionRef = useRef(radiusRegion);
  const [stackedPins, setStackedPins] = useState<Pin[]>([]);
  const index = useMemo(() => buildPinIndex(pins), [pins]);

  function showRegion(nextRegion: MapRegion) {
    targetRegionRef.current = nextRegion;
    mapRef.current?.animateToRegion(nextRegion);
  }

  useEffect(() => {
    showRegion(radiusRegion);
  }, [radiusRegion]);
  useImperativeHandle(ref, () => ({
    showRadius: () => showRegion(radiusRegion),
    showPosition: position =>
      showRegion(getRadiusRegion(position, CLOSE_RADIUS_KM)),
    uncoverPosition: (position, frame) => {
      const nextRegion = panToUncover(targetRegionRef.current, position, frame);
      if (nextRegion !== targetRegionRef.current) {
        showRegion(nextRegion);
      }
    },
  }));

  function expandCluster(cluster: Cluster) {
    const expansionRegion = getExpansionRegion(index, cluster, width);
    if (expansionRegion) {
      showRegion(expansionRegion);
    } else {
      setStackedPins(getClusterPins(index, cluster));
    }
  }

  function buildClusterMarker(cluster: Cluster): MapMarker {
    const {clusterId, pinCount} = cluster;
    const isSelected =
      selectedPinId !== null &&
      getClusterPins(index, cluster).some(pin => pin.id === selectedPinId);
    return {
      id: `cluster:${clusterId}:${pinCount}:${scheme}:${isSelected}`,
      coordinates: cluster,
      content: (
        <MarkerHitArea>
          <ClusterBubble pinCount={pinCount} isSelected={isSelected} />
        </MarkerHitArea>
      ),
      accessibilityLabel: t('map.cluster', {count: pinCount}),
      zIndex: isSelected ? 2 : 0,
      onPress: () => expandCluster(cluster),
    };
  }

  function buildPinMarker(pin: Pin): MapMarker {
    const visual = pinVisuals[pin.category];
    const isSelected = pin.id === selectedPinId;
    return {
      id: `pin:${pin.id}:${pin.category}:${isSelected}`,
      coordinates: pin,
      content: isSelected ? (
        <MapPin
          visual={{...visual, color: colors.accentFill}}
          size={SELECTED_MARKER_SIZE}
        />
      ) : (
        <MarkerHitArea>
          <MapPin visual={visual} />
        </MarkerHitArea>
      ),
      accessibilityLabel: pin.name,
      zIndex: isSelected ? 2 : 1,
      onPress: () => onSelectPin(pin.id),
    };
  }

  const markers = getVisibleGroups(index, region, width).map(group =>
    'clusterId' in group ? buildClusterMarker(group) : buildPinMarker(group),
  );

  return (
    <>
      <MapView
        ref={mapRef}
        initialRegion={radiusRegion}
        colorScheme={scheme}
        accessibilityLabel={t('map.label')}
        markers={markers}
        circle={{
          center: {lat, lng},
          radiusMeters: radiusKm * 1000,
          strokeColor: tones.accent.border,
          fillColor: applyOpacity(colors.accent, 0.06),
        }}
        showsUserLocation={showsUserLocation}
        onPress={() => onSelectPin(null)}
        onRegionChangeComplete={nextRegion => {
          targetRegionRef.current = nextRegion;
          setRegion(nextRegion);
        }}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        isVisible={stackedPins.length > 0}
        onClose={() => setStackedPins([])}
        title={t('map.sameAddress')}>
        <ListGroup>
          {stackedPins.map(pin => (
            <ListRow
              key={pin.id}
              leading={<MapPin visual={pinVisuals[pin.category]} />}
              title={pin.name}
              onPress={() => {
                setStackedPins([]);
                onSelectPin(pin.id);
              }}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
