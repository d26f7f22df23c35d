import {useTranslation} from 'react-i18next';
import {useTapCounter} from '../api/taps';
import {usePlatform} from '../platform/PlatformContext';
import {formatPhoneNumber} from '../utils/phoneNumbers';
import {useToast} from './Toast';

/**
 * Returns a function that opens the messaging app, or else SMS, with `text`
 * prefilled for `venue`. It counts the tap, and shows the number if neither opens.
 */
export function useMessageVenue(venue: {
  id: string;
  messaging_number: string;
}): (text: string) => void {
  const {t} = useTranslation('menu');
  const {links} = usePlatform();
  const countTap = useTapCounter();
  const showToast = useToast();
  const phoneNumber = venue.messaging_number;

  return text => {
    const encodedText = encodeURIComponent(text);
    const digits = phoneNumber.replace('+', '');
    const number = formatPhoneNumber(phoneNumber);
    countTap(venue.id, 'ask');
    links
      .openUrl(`https://wa.me/${digits}?text=${encodedText}`)
      // iOS reads `&body` and Android reads `?body`; this form serves both.
      .catch(() => links.openUrl(`sms:${phoneNumber}?&body=${encodedText}`))
      .catch(() =>
        showToast({tone: 'warning', message: t('ask.failed', {number})}),
      );
  };
}
