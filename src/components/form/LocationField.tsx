import {useRef, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import type {AddressMatch} from '../../api/addresses';
import {useCity} from '../../api/city';
import {i18n} from '../../i18n/i18n';
import {usePlatform} from '../../platform/PlatformContext';
import type {Coordinates, MapRegion, MapViewHandle} from '../../platform/types';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/ThemeProvider';
import {Badge} from '../Badge';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {useToast} from '../Toast';
import {AddressSearch} from './AddressSearch';
import {type ControlledFieldProps, Field} from './Field';

const STREET_SPAN_DEGREES = 0.005;
const CITY_SPAN_DEGREES = 0.04;

/** Accepts null as the initial value and outputs the chosen coordinates. */
export const locationSchema = z
  .custom<Coordinates | null>()
  .pipe(
    z.object(
      {lat: z.number(), lng: z.number()},
      {error: () => i18n.t('location:required')},
    ),
  );

function buildRegion({lat, lng}: Coordinates, spanDegrees: number): MapRegion {
  return {lat, lng, latDelta: spanDegrees, lngDelta: spanDegrees};
}

interface LocationFieldProps<
  Values extends FieldValues,
> extends ControlledFieldProps<Values> {
  /** Called after a search result has moved the pin. */
  onAddressSelect?: (match: AddressMatch) => void;
}

/** A map with a draggable pin. The form's value is `Coordinates`, or null before a choice. */
export function LocationField<Values extends FieldValues>({
  control,
  name,
  onAddressSelect,
  ...fieldProps
}: LocationFieldProps<Values>) {
  const {t} = useTranslation('location');
  const styles = useStyles();
  const {scheme} = useTheme();
  const {MapView, isMapAvailable, location, permissions} = usePlatform();
  const showToast = useToast();
  const city = useCity().data;
  const mapRef = useRef<MapViewHandle>(null);
  const [isLocating, setIsLocating] = useState(false);
  const {field, fieldState} = useController({control, name});
  const position: Coordinates | null = field.value;
  const initialRegion = position
    ? buildRegion(position, STREET_SPAN_DEGREES)
    : city && buildRegion(city, CITY_SPAN_DEGREES);
  const hasMap = isMapAvailable && initialRegion !== undefined;
  const mapHint = t(position ? 'dragHint' : 'placeHint');

  function movePin({lat, lng}: Coordinates) {
    field.onChange({lat, lng});
    field.onBlur();
  }

  function centerPin(coordinates: Coordinates) {
    movePin(coordinates);
    mapRef.current?.animateToRegion(
      buildRegion(coordinates, STREET_SPAN_DEGREES),
    );
  }

  function selectAddress(match: AddressMatch) {
    centerPin(match);
    onAddressSelect?.(match);
  }

  async function moveToCurrentPosition() {
    setIsLocating(true);
    try {
      await permissions.request('location');
      centerPin(await location.getCurrentPosition({canPrompt: true}));
    } catch {
      showToast({message: t('unavailable'), tone: 'warning'});
    } finally {
      setIsLocating(false);
    }
  }

  const pin = position && {
    id: 'pin',
    coordinates: position,
    accessibilityLabel: t('pin'),
    onDragEnd: movePin,
    content: (
      <View style={styles.pin}>
        <Icon name="map-marker" size={22} color="onAccent" />
      </View>
    ),
  };

  return (
    <Field
      hint={hasMap ? mapHint : t('withoutMapHint')}
      {...fieldProps}
      error={fieldState.error?.message}>
      <View style={styles.controls}>
        <AddressSearch onSelect={selectAddress} />
        {hasMap && (
          <View style={[styles.mapFrame, fieldState.invalid && styles.invalid]}>
            <MapView
              ref={mapRef}
              initialRegion={initialRegion}
              colorScheme={scheme}
              accessibilityLabel={t('map')}
              markers={pin ? [pin] : []}
              onPress={movePin}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        <View style={styles.row}>
          <Button
            label={t('useMyLocation')}
            icon="crosshairs-gps"
            variant="tinted"
            size="small"
            isLoading={isLocating}
            onPress={moveToCurrentPosition}
          />
          {position && (
            <Badge
              label={t('chosen')}
              icon="check"
              tone="success"
              style={styles.badge}
            />
          )}
        </View>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  controls: {gap: spacing.sm},
  mapFrame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: {borderColor: colors.warning},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: {alignSelf: 'center'},
  pin: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.accentFill,
  },
}));
