import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PassportCard} from '../../api/passport';
import {useToast} from '../../components/Toast';
import {usePlatform} from '../../platform/PlatformContext';
import {getServerNow} from '../../services/serverClock';
import {findNewlyStampedCards, getStampKey} from './newStamps';

/** Shows one toast and plays one haptic for each stamp that arrives while `isVisible`. */
export function useStampFeedback(
  cards: PassportCard[] | undefined,
  isVisible: boolean,
): void {
  const {t} = useTranslation('passport');
  const showToast = useToast();
  const {haptics} = usePlatform();
  const [seenStampKeys] = useState(() => new Set(cards?.map(getStampKey)));

  const announceStamp = useEffectEvent((card: PassportCard) => {
    if (isVisible) {
      const messageKey = card.status === 'full' ? 'cardFilled' : 'stampAdded';
      showToast({message: t(messageKey, {venue: card.venue.name})});
      haptics.trigger('success');
    }
  });

  useEffect(() => {
    for (const card of findNewlyStampedCards(
      cards ?? [],
      seenStampKeys,
      getServerNow(),
    )) {
      seenStampKeys.add(getStampKey(card));
      announceStamp(card);
    }
  }, [cards, seenStampKeys]);
}
