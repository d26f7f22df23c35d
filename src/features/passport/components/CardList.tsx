import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Passport} from '../../../api/passport';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {StampCardTile} from '../../../components/StampCardTile';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';

export function CardList({passport}: {passport: Passport}) {
  const {t} = useTranslation('passport');
  const navigation = useNavigation();

  if (passport.cards.length === 0 && !passport.pendingRedemptions) {
    return (
      <Card padding="none">
        <EmptyState
          icon="stamper"
          tone="reward"
          title={t('cards.emptyTitle')}
          message={t('cards.emptyMessage')}
          action={{
            label: t('cards.emptyAction'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Nearby'}),
          }}
        />
      </Card>
    );
  }
  return passport.cards.map(card => (
    <StampCardTile
      key={card.id}
      title={card.venue.name}
      card={card}
      category={card.venue.category}
      leading={<VenuePhoto venue={card.venue} size={40} />}
      onPress={() => navigation.navigate('Venue', {venueId: card.venue.id})}>
      {card.program_status !== 'active' && card.status !== 'full' && (
        <Text variant="caption" color="warning">
          {t(`cards.${card.program_status}`)}
        </Text>
      )}
    </StampCardTile>
  ));
}
