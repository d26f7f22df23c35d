import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlace} from '../../api/places';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailBoundary} from '../../components/DetailBoundary';
import {DetailLayout} from '../../components/DetailLayout';
import {LocationCard} from '../../components/LocationCard';
import {OfflineBanner} from '../../components/OfflineBanner';
import {OpenStatus} from '../../components/OpenStatus';
import {PhotoGallery} from '../../components/PhotoGallery';
import {RatingLabel} from '../../components/RatingLabel';
import {ReviewsSection} from '../../components/reviews/ReviewsSection';
import {SectionHeader} from '../../components/SectionHeader';
import {TargetActions} from '../../components/TargetActions';
import {Text} from '../../components/Text';
import {useDirections} from '../../components/useDirections';
import {WeeklyHours} from '../../components/WeeklyHours';
import {createStyles} from '../../theme/createStyles';
import {placeKindVisuals} from '../../theme/visuals';
import {formatOverline} from '../../utils/text';

export function PlaceScreen({route}: ScreenProps<'Place'>) {
  const {t} = useTranslation(['places', 'common', 'content']);
  const styles = useStyles();
  const openDirections = useDirections();
  const query = usePlace(route.params.placeId);

  return (
    <DetailBoundary query={query} title={t('detailTitle')}>
      {place => (
        <DetailLayout
          title={place.name}
          overline={formatOverline(
            t(`common:placeKinds.${place.kind}`),
            place.district,
          )}
          summary={
            <View style={styles.summary}>
              <RatingLabel subject={place} />
              <OpenStatus hours={place.opening_hours} variant="large" />
            </View>
          }
          banner={
            <PhotoGallery
              title={place.name}
              photos={place.photos}
              visual={placeKindVisuals[place.kind]}
            />
          }
          actions={<TargetActions target={{type: 'place', summary: place}} />}
          onRefresh={query.refetch}
          footer={
            <Button
              label={t('common:actions.directions')}
              icon="directions"
              onPress={() => openDirections(place)}
            />
          }>
          <OfflineBanner />
          {Boolean(place.description) && (
            <Text selectable>{place.description}</Text>
          )}
          {Boolean(place.visit_info) && (
            <Banner
              tone="accent"
              icon="information-outline"
              title={t('visitInfo')}
              message={place.visit_info}
            />
          )}
          <SectionHeader title={t('hours')} />
          <Card>
            <WeeklyHours hours={place.opening_hours} />
          </Card>
          <SectionHeader title={t('content:location')} />
          <LocationCard
            name={place.name}
            address={place.address}
            coordinates={place}
            visual={placeKindVisuals[place.kind]}
            onPress={() => openDirections(place)}
          />
          <ReviewsSection targetType="place" targetId={place.id} />
        </DetailLayout>
      )}
    </DetailBoundary>
  );
}

const useStyles = createStyles(({spacing}) => ({
  summary: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
}));
