import {useTranslation} from 'react-i18next';
import {useTapCounter} from '../../api/taps';
import type {VenueDetail} from '../../api/venues';
import {useToast} from '../../components/Toast';
import {useOpenUrl} from '../../components/useOpenUrl';
import {useSendMessage} from '../../services/useSendMessage';
import {formatPhoneNumber} from '../../utils/phoneNumbers';

/** Returns the call and message actions of `venue`, each counted for its report card. */
export function useVenueContact(venue: VenueDetail) {
  const {t} = useTranslation(['venue', 'menu']);
  const countTap = useTapCounter();
  const openUrl = useOpenUrl();
  const sendMessage = useSendMessage();
  const showToast = useToast();

  function callVenue() {
    countTap(venue.id, 'call');
    openUrl(`tel:${venue.phone}`);
  }

  function messageVenue() {
    countTap(venue.id, 'ask');
    const number = formatPhoneNumber(venue.messaging_number);
    sendMessage(venue.messaging_number, t('message', {name: venue.name})).catch(
      () =>
        showToast({tone: 'warning', message: t('menu:ask.failed', {number})}),
    );
  }

  return {callVenue, messageVenue};
}
