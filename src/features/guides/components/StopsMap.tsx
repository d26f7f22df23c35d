import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {getTargetTitle} from '../../../api/targets';
import {MapPin} from '../../../components/MapPin';
import {MarkerHitArea} from '../../../components/MarkerHitArea';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {usePlatform} from '../../../platform/PlatformContext';
import type {MapViewHandle} from '../../../platform/types';
import {useTheme} from '../../../theme/ThemeProvider';
import {getBoundingRegion, getDegreesPerPoint} from '../../../utils/mapRegion';
import type {MappedStop} from '../guideStops';
import {separateMarkers} from '../markerSpacing';

const PIN_SIZE = 32;
const SELECTED_PIN_SIZE = 46;

interface StopsMapProps {
  ref?: Ref<MapViewHandle>;
  title: string;
  stops: MappedStop[];
  selectedKey?: string;
  /** Without it the map is a still preview. */
  onSelect?: (key: string) => void;
  style: StyleProp<ViewStyle>;
}

export function StopsMap({
  ref,
  title,
  stops,
  selectedKey,
  onSelect,
  style,
}: StopsMapProps) {
  const {t} = useTranslation('content');
  const {scheme, colors, sizes} = useTheme();
  const {MapView} = usePlatform();
  const [mapSize, handleLayout] = useLayoutSize();
  const initialRegion = getBoundingRegion(stops.map(stop => stop.coordinates));
  const [visibleRegion, setVisibleRegion] = useState(initialRegion);

  const markers = stops.map(({key, target, visual, label, coordinates}) => {
    const isSelected = key === selectedKey;
    const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
    return {
      id: `${key}:${label}:${size}`,
      coordinates,
      content: (
        <MarkerHitArea>
          <MapPin
            visual={isSelected ? {...visual, color: colors.accentFill} : visual}
            label={label}
            size={size}
          />
        </MarkerHitArea>
      ),
      accessibilityLabel: getTargetTitle(target),
      zIndex: Number(isSelected),
      onPress: onSelect && (() => onSelect(key)),
    };
  });
  const separatedMarkers =
    mapSize &&
    separateMarkers(
      markers,
      getDegreesPerPoint(visibleRegion, mapSize),
      onSelect ? sizes.touchTarget : PIN_SIZE,
    );

  return (
    <View onLayout={handleLayout} style={style}>
      <MapView
        ref={ref}
        initialRegion={initialRegion}
        colorScheme={scheme}
        accessibilityLabel={t('mapOf', {name: title})}
        isInteractive={Boolean(onSelect)}
        markers={separatedMarkers}
        onRegionChangeComplete={setVisibleRegion}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
