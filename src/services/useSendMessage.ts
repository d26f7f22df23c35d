import {usePlatform} from '../platform/PlatformContext';

/**
 * Returns a function that opens the messaging app with `text` prefilled for the
 * E.164 `phoneNumber`. It falls back to SMS, and rejects if neither opens.
 */
export function useSendMessage() {
  const {links} = usePlatform();
  return (phoneNumber: string, text: string): Promise<void> => {
    const encodedText = encodeURIComponent(text);
    const digits = phoneNumber.replace('+', '');
    return (
      links
        .openUrl(`https://wa.me/${digits}?text=${encodedText}`)
        // iOS reads `&body` and Android reads `?body`; this form serves both.
        .catch(() => links.openUrl(`sms:${phoneNumber}?&body=${encodedText}`))
    );
  };
}
