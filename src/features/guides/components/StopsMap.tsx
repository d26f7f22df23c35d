import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {getTargetTitle} from '../../../api/targets';
import {MapPin} from '../../../components/MapPin';
import {MarkerHitArea} from '../../../components/MarkerHitArea';
import {usePlatform} from '../../../platform/PlatformContext';
import type {MapViewHandle} from '../../../platform/types';
import {useTheme} from '../../../theme/ThemeProvider';
import {getBoundingRegion} from '../../../utils/mapRegion';
import type {MappedStop} from '../guideStops';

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
  const {scheme, colors} = useTheme();
  const {MapView} = usePlatform();

  const markers = stops.map(({key, target, visual, label, coordinates}) => {
    const isSelected = key === selectedKey;
    const size = isSelected ? 46 : 32;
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

  return (
    <MapView
      ref={ref}
      initialRegion={getBoundingRegion(stops.map(stop => stop.coordinates))}
      colorScheme={scheme}
      accessibilityLabel={t('mapOf', {name: title})}
      isInteractive={Boolean(onSelect)}
      markers={markers}
      style={style}
    />
  );
}
