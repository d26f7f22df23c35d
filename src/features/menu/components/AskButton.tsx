import {useTranslation} from 'react-i18next';
import type {MenuVenue} from '../../../api/menus';
import {useTapCounter} from '../../../api/taps';
import {Button, type ButtonProps} from '../../../components/Button';
import {useToast} from '../../../components/Toast';
import {useSendMessage} from '../../../services/useSendMessage';

interface AskButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  venue: MenuVenue;
  itemName: string;
}

/** Renders nothing for a venue without a messaging number. */
export function AskButton({venue, itemName, ...buttonProps}: AskButtonProps) {
  const {t} = useTranslation('menu');
  const showToast = useToast();
  const sendMessage = useSendMessage();
  const countTap = useTapCounter();
  const number = venue.messaging_number;
  if (!number) {
    return null;
  }

  function askAboutItem() {
    countTap(venue.id, 'ask');
    sendMessage(number, t('ask.message', {name: itemName})).catch(() =>
      showToast({tone: 'warning', message: t('ask.failed', {number})}),
    );
  }

  return (
    <Button
      {...buttonProps}
      icon="message-text-outline"
      label={t('ask.action')}
      aria-label={t('ask.label', {name: itemName})}
      onPress={askAboutItem}
    />
  );
}
