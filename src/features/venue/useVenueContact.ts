import {useTranslation} from 'react-i18next';
import {useTapCounter} from '../../api/taps';
import type {VenueDetail} from '../../api/venues';
import {useMessageVenue} from '../../components/useMessageVenue';
import {useOpenUrl} from '../../components/useOpenUrl';

/** Returns the call and message actions of `venue`, each counted for its report card. */
export function useVenueContact(venue: VenueDetail) {
  const {t} = useTranslation('venue');
  const countTap = useTapCounter();
  const openUrl = useOpenUrl();
  const sendMessage = useMessageVenue(venue);

  function callVenue() {
    countTap(venue.id, 'call');
    openUrl(`tel:${venue.phone}`);
  }

  function messageVenue() {
    sendMessage(t('message', {name: venue.name}));
  }

  return {callVenue, messageVenue};
}
