import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PassportCard} from '../../../api/passport';
import {Button} from '../../../components/Button';
import {StampCardTile} from '../../../components/StampCardTile';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {getServerNow} from '../../../services/serverClock';
import {isRecentlyStamped} from '../newStamps';
import {useRedeemAction} from '../useRedeemAction';

export function PassportTile({card}: {card: PassportCard}) {
  const {t} = useTranslation('passport');
  const navigation = useNavigation();
  const redeemAndOpen = useRedeemAction();
  const isFull = card.status === 'full';

  return (
    <StampCardTile
      title={card.venue.name}
      card={card}
      category={card.venue.category}
      isLastStampNew={isRecentlyStamped(card, getServerNow())}
      variant={isFull ? 'reward' : 'default'}
      leading={<VenuePhoto venue={card.venue} size={40} />}
      onPress={() => navigation.navigate('Venue', {venueId: card.venue.id})}
      action={
        isFull && (
          <Button
            variant="reward"
            icon="gift"
            label={t('rewards.redeem')}
            aria-label={t('rewards.redeemLabel', {reward: card.reward})}
            onPress={() => redeemAndOpen(card)}
          />
        )
      }>
      {card.program_status !== 'active' && !isFull && (
        <Text variant="caption" color="warning">
          {t(`cards.${card.program_status}`)}
        </Text>
      )}
    </StampCardTile>
  );
}
