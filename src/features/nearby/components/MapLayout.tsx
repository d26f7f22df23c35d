import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {City} from '../../../api/city';
import type {Pin} from '../../../api/nearby';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {SlideIn} from '../../../components/SlideIn';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {usePlatform} from '../../../platform/PlatformContext';
import {useApiErrors} from '../../../services/useApiErrors';
import {applyOpacity} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {useEmptyAdvice} from '../useEmptyAdvice';
import type {NearbyState} from '../useNearby';
import {AdviceCard} from './AdviceCard';
import {FilterBar} from './FilterBar';
import {LocationBanner} from './LocationBanner';
import {NearbyMap, type NearbyMapHandle} from './NearbyMap';
import {PinCard} from './PinCard';
import {PreviewStrip} from './PreviewStrip';

const NO_PINS: Pin[] = [];

interface MapLayoutProps {
  city: City;
  nearby: NearbyState;
  onShowList: () => void;
}

/** The full-screen map with its floating controls. */
export function MapLayout({city, nearby, onShowList}: MapLayoutProps) {
  const {t} = useTranslation(['nearby', 'common']);
  const styles = useStyles();
  const {colors, spacing} = useTheme();
  const {Gradient} = usePlatform();
  const insets = useSafeAreaInsets();
  const screenHeight = useWindowDimensions().height;
  const {getErrorMessage} = useApiErrors();
  const emptyAdvice = useEmptyAdvice(city, nearby);
  const mapRef = useRef<NearbyMapHandle>(null);
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const {position, positionStatus, filters, pinsQuery, listQuery} = nearby;
  const pins = pinsQuery.data;
  const selectedPin = pins?.find(pin => pin.id === selectedPinId);
  const [mapSize, handleMapLayout] = useLayoutSize();
  const [topSize, handleTopLayout] = useLayoutSize();
  const [bottomSize, handleBottomLayout] = useLayoutSize();

  // A refetch replaces the pin's object, which must not pan the map again.
  const {lat, lng} = selectedPin ?? {};

  useEffect(() => {
    if (
      lat !== undefined &&
      lng !== undefined &&
      mapSize &&
      topSize &&
      bottomSize
    ) {
      mapRef.current?.uncoverPosition(
        {lat, lng},
        {
          ...mapSize,
          // The top overlay's padding is transparent.
          topInset: topSize.height - spacing.xl,
          bottomInset: bottomSize.height,
        },
      );
    }
  }, [lat, lng, mapSize, topSize, bottomSize, spacing]);

  function renderCard() {
    if (selectedPin) {
      return (
        <SlideIn distance={spacing.xl}>
          <ScrollView
            alwaysBounceVertical={false}
            style={{maxHeight: screenHeight / 2}}>
            <PinCard
              pin={selectedPin}
              listedTarget={listQuery.data?.find(
                ({summary}) => summary.id === selectedPin.id,
              )}
              position={position}
            />
          </ScrollView>
        </SlideIn>
      );
    }
    if (!pins && pinsQuery.error) {
      return (
        <AdviceCard
          title={t('common:errorState.title')}
          message={getErrorMessage(pinsQuery.error)}
          action={{
            label: t('common:actions.retry'),
            onPress: () => pinsQuery.refetch(),
          }}
        />
      );
    }
    if (pins?.length === 0) {
      return pinsQuery.isPlaceholderData ? null : (
        <AdviceCard {...emptyAdvice} />
      );
    }
    return (
      <PreviewStrip
        // Other filters give another list, which starts at its first card.
        key={JSON.stringify(filters)}
        targets={listQuery.data ?? []}
        position={position}
        onSelect={({summary}) => {
          setSelectedPinId(summary.id);
          mapRef.current?.showPosition(summary);
        }}
      />
    );
  }

  return (
    <View onLayout={handleMapLayout} style={styles.screen}>
      <NearbyMap
        ref={mapRef}
        center={position ?? city}
        radiusKm={filters.radiusKm}
        pins={pins ?? NO_PINS}
        selectedPinId={selectedPinId}
        showsUserLocation={positionStatus === 'ready'}
        onSelectPin={setSelectedPinId}
      />
      <View
        onLayout={handleTopLayout}
        style={[styles.top, {paddingTop: insets.top + spacing.sm}]}>
        <Gradient
          colors={[
            applyOpacity(colors.background, 0.92),
            applyOpacity(colors.background, 0),
          ]}
          locations={[0.75, 1]}
          style={StyleSheet.absoluteFill}
        />
        <FilterBar filters={filters} onChange={nearby.changeFilters} />
        {!selectedPin && (
          <LocationBanner
            status={positionStatus}
            onRequestPosition={nearby.showOwnPosition}
          />
        )}
        {pins && <OfflineBanner style={styles.offlineBanner} />}
      </View>
      <View onLayout={handleBottomLayout} style={styles.bottom}>
        <View style={styles.controls}>
          <Button
            variant="secondary"
            size="small"
            icon="format-list-bulleted"
            label={
              pins
                ? t('showListWithCount', {count: pins.length})
                : t('showList')
            }
            isLoading={pinsQuery.isPending || pinsQuery.isPlaceholderData}
            onPress={onShowList}
          />
          <IconButton
            icon="crosshairs-gps"
            label={t('recenter')}
            onPress={() => {
              nearby.showOwnPosition();
              mapRef.current?.showRadius();
            }}
          />
        </View>
        {renderCard()}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  top: {gap: spacing.sm, paddingBottom: spacing.xl, pointerEvents: 'box-none'},
  offlineBanner: {
    marginHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
  },
  bottom: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: 0,
    gap: spacing.md,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
