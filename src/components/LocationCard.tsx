import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import type {Coordinates} from '../platform/types';
import {useTheme} from '../theme/ThemeProvider';
import type {Visual} from '../theme/visuals';
import {getBoundingRegion} from '../utils/mapRegion';
import {Card} from './Card';
import {ListRow} from './ListRow';
import {MapPin} from './MapPin';

interface LocationCardProps {
  name: string;
  address: string;
  coordinates: Coordinates;
  visual: Visual;
  /** Usually opens directions. */
  onPress: () => void;
}

/** A still map above an address. */
export function LocationCard({
  name,
  address,
  coordinates: {lat, lng},
  visual,
  onPress,
}: LocationCardProps) {
  const {t} = useTranslation('content');
  const {scheme} = useTheme();
  const {MapView, isMapAvailable} = usePlatform();

  return (
    <Card padding="none">
      {isMapAvailable && (
        <MapView
          key={`${lat},${lng}`}
          initialRegion={getBoundingRegion([{lat, lng}])}
          colorScheme={scheme}
          accessibilityLabel={t('mapOf', {name})}
          isInteractive={false}
          markers={[
            {
              id: visual.icon,
              coordinates: {lat, lng},
              content: <MapPin visual={visual} />,
              accessibilityLabel: name,
            },
          ]}
          style={styles.map}
        />
      )}
      <ListRow
        icon="map-marker-outline"
        title={name}
        subtitle={address}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({map: {height: 140}});
