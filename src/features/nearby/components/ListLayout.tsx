import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {City} from '../../../api/city';
import {Button} from '../../../components/Button';
import {CursorList} from '../../../components/CursorList';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {LocationRow} from '../../../components/LocationRow';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useDirections} from '../../../components/useDirections';
import {createStyles} from '../../../theme/createStyles';
import {useEmptyAdvice} from '../useEmptyAdvice';
import type {NearbyState} from '../useNearby';
import {FilterBar} from './FilterBar';
import {LocationBanner} from './LocationBanner';

interface ListLayoutProps {
  city: City;
  nearby: NearbyState;
  /** Absent on a phone that cannot draw a map. */
  onShowMap?: () => void;
}

export function ListLayout({city, nearby, onShowMap}: ListLayoutProps) {
  const {t} = useTranslation('nearby');
  const styles = useStyles();
  const openDirections = useDirections();
  const emptyAdvice = useEmptyAdvice(city, nearby);
  const {position, positionStatus, filters, listQuery} = nearby;

  return (
    <Screen
      isScrollable={false}
      toolbar={
        <View style={styles.toolbar}>
          <FilterBar filters={filters} onChange={nearby.changeFilters} />
          <View style={styles.summary}>
            <Text variant="overline" style={styles.order}>
              {t(position ? 'order.distance' : 'order.name')}
            </Text>
            {onShowMap && (
              <Button
                variant="tinted"
                size="small"
                icon="map-outline"
                label={t('showMap')}
                onPress={onShowMap}
              />
            )}
          </View>
        </View>
      }>
      <CursorList
        // Other filters give another list, which starts at its top.
        key={JSON.stringify(filters)}
        // While the position is pending the query is disabled, which is not a signed-out state.
        query={{...listQuery, isEnabled: true}}
        items={listQuery.data}
        getKey={({type, summary}) => `${type}:${summary.id}`}
        getType={({type}) => type}
        header={
          <LocationBanner
            status={positionStatus}
            onRequestPosition={nearby.showOwnPosition}
            style={styles.banner}
          />
        }
        renderItem={target => (
          <LocationRow
            target={target}
            position={position}
            action={
              <IconButton
                icon="directions"
                variant="plain"
                color="accent"
                label={t('directionsTo', {name: target.summary.name})}
                onPress={() =>
                  openDirections(target.summary, target.summary.id)
                }
              />
            }
          />
        )}
        emptyState={<EmptyState icon="map-search-outline" {...emptyAdvice} />}
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  toolbar: {gap: spacing.sm, paddingTop: spacing.sm},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  order: {flex: 1},
  banner: {marginBottom: spacing.md},
}));
