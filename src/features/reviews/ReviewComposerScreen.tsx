import {useTranslation} from 'react-i18next';
import {useReviewOverview} from '../../api/reviews';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {isUnavailableError} from '../../services/ApiError';
import {useIsMember} from '../../store/sessionSlice';
import {ReviewForm} from './components/ReviewForm';

export function ReviewComposerScreen({route}: ScreenProps<'ReviewComposer'>) {
  const {targetType, targetId, stars} = route.params;
  // A link carries `stars` as text, which can be any text.
  const initialStars = [1, 2, 3, 4, 5].find(value => value === Number(stars));
  const target = {targetType, targetId};
  const {t} = useTranslation('reviews');
  const isMember = useIsMember();
  const query = useReviewOverview(target);
  const overview = query.data;

  const noticeScreen = (
    <Screen title={t('composer.title')} subtitle={overview?.target_name}>
      {isMember ? (
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="storefront-outline"
              title={t('composer.ownVenueTitle')}
              message={t('errors.own_venue_review')}
            />
          )}
        </QueryBoundary>
      ) : (
        <SignInPrompt icon="star-outline" message={t('composer.signIn')} />
      )}
    </Screen>
  );

  // A member who joined the team keeps the form, to delete an earlier review.
  if (isMember && overview && (overview.can_review || overview.own_review)) {
    return (
      <ReviewForm
        target={target}
        overview={overview}
        initialStars={initialStars}
        fallback={isUnavailableError(query.error) ? noticeScreen : undefined}
      />
    );
  }
  return noticeScreen;
}
