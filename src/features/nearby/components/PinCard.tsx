import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type LocationTarget, type Pin, usePinTarget} from '../../../api/nearby';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FavouriteButton} from '../../../components/FavouriteButton';
import {LocationRow} from '../../../components/LocationRow';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useDirections} from '../../../components/useDirections';
import {useOpenTarget} from '../../../components/useOpenTarget';
import type {Coordinates} from '../../../platform/types';
import {useApiErrors} from '../../../services/useApiErrors';
import {createStyles} from '../../../theme/createStyles';
import {StampProgressBadge} from './StampProgressBadge';

const CATEGORIES_WITH_MENU = [
  'cafe',
  'restaurant',
  'bakery',
  'fast_food',
  'bar',
];

interface PinCardProps {
  pin: Pin;
  /** The pin's entry in the list, if that has loaded. */
  listedTarget: LocationTarget | undefined;
  position: Coordinates | null;
}

/** The selected pin. Directions need only the pin, so they work before its summary loads. */
export function PinCard({pin, listedTarget, position}: PinCardProps) {
  const {t} = useTranslation(['nearby', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const openTarget = useOpenTarget();
  const {getErrorMessage} = useApiErrors();
  const query = usePinTarget(pin.id, {isEnabled: !listedTarget});
  const target = listedTarget ?? query.data;

  const directionsButton = (
    <Button
      icon="directions"
      label={t('common:actions.directions')}
      onPress={() => openDirections(pin, pin.id)}
      style={styles.action}
    />
  );

  if (!target) {
    return (
      <Card padding="compact" style={styles.pending}>
        <Text variant="cardTitle">{pin.name}</Text>
        {query.error ? (
          <Text variant="caption" color="textSecondary">
            {getErrorMessage(query.error)}
          </Text>
        ) : (
          <Skeleton width="60%" height={32} />
        )}
        <View style={styles.actions}>{directionsButton}</View>
      </Card>
    );
  }
  return (
    <LocationRow
      target={target}
      position={position}
      action={<FavouriteButton target={target} variant="plain" />}>
      <StampProgressBadge venueId={pin.id} style={styles.stamps} />
      <View style={styles.actions}>
        {directionsButton}
        {CATEGORIES_WITH_MENU.includes(pin.category) ? (
          <Button
            variant="secondary"
            icon="book-open-variant"
            label={t('card.menu')}
            onPress={() => navigation.navigate('Menu', {venueId: pin.id})}
            style={styles.action}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('card.details')}
            onPress={() => openTarget(target.type, pin.id)}
            style={styles.action}
          />
        )}
      </View>
    </LocationRow>
  );
}

const useStyles = createStyles(({spacing}) => ({
  stamps: {marginBottom: spacing.md},
  pending: {gap: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
}));
