import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReviewOverview} from '../../api/reviews';
import {useScreenTap} from '../../api/taps';
import {useVenue} from '../../api/venues';
import {Button} from '../../components/Button';
import {DetailBoundary} from '../../components/DetailBoundary';
import {DetailLayout} from '../../components/DetailLayout';
import {FollowButton} from '../../components/FollowButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {PhotoGallery} from '../../components/PhotoGallery';
import {ReviewsSection} from '../../components/reviews/ReviewsSection';
import {TargetActions} from '../../components/TargetActions';
import {Text} from '../../components/Text';
import {useDirections} from '../../components/useDirections';
import {categoryVisuals} from '../../theme/visuals';
import {formatOverline} from '../../utils/text';
import {HoursSheet} from './components/HoursSheet';
import {menuIcons} from './components/MenuLinks';
import {QuickActions} from './components/QuickActions';
import {VenueHighlights} from './components/VenueHighlights';
import {VenueInformation} from './components/VenueInformation';
import {VenueSummaryLine} from './components/VenueSummaryLine';

export function VenueScreen({route, navigation}: ScreenProps<'Venue'>) {
  const {venueId} = route.params;
  const reviewTarget = {targetType: 'venue', targetId: venueId} as const;
  const {t} = useTranslation(['venue', 'common']);
  const openDirections = useDirections();
  const query = useVenue(venueId);
  const reviewQuery = useReviewOverview(reviewTarget);
  const [isHoursSheetOpen, setIsHoursSheetOpen] = useState(false);
  const mainMenuKind = query.data?.menus[0]?.kind;
  useScreenTap(query.data?.id, 'profile_view');

  return (
    <DetailBoundary query={query} title={t('title')}>
      {venue => (
        <DetailLayout
          title={venue.name}
          overline={formatOverline(
            t(`common:categories.${venue.category}`),
            venue.district,
          )}
          titleAction={<FollowButton venue={venue} />}
          summary={
            <VenueSummaryLine
              venue={venue}
              onOpenReviews={() => navigation.navigate('Reviews', reviewTarget)}
              onOpenHours={() => setIsHoursSheetOpen(true)}
            />
          }
          banner={
            <PhotoGallery
              title={venue.name}
              photos={venue.photos}
              visual={categoryVisuals[venue.category]}
            />
          }
          actions={<TargetActions target={{type: 'venue', summary: venue}} />}
          onRefresh={() =>
            Promise.all([query.refetch(), reviewQuery.refetch()])
          }
          footer={
            mainMenuKind ? (
              <Button
                label={t(`openMenu.${mainMenuKind}`)}
                icon={menuIcons[mainMenuKind]}
                onPress={() =>
                  navigation.navigate('Menu', {venueId, kind: mainMenuKind})
                }
              />
            ) : (
              <Button
                label={t('getDirections')}
                icon="directions"
                onPress={() => openDirections(venue, venueId)}
              />
            )
          }>
          <OfflineBanner />
          <QuickActions
            venue={venue}
            canReview={reviewQuery.data?.can_review ?? true}
          />
          {Boolean(venue.description) && (
            <Text selectable>{venue.description}</Text>
          )}
          <VenueHighlights venue={venue} />
          <ReviewsSection {...reviewTarget} />
          <VenueInformation venue={venue} />
          <HoursSheet
            venue={venue}
            isVisible={isHoursSheetOpen}
            onClose={() => setIsHoursSheetOpen(false)}
          />
        </DetailLayout>
      )}
    </DetailBoundary>
  );
}
