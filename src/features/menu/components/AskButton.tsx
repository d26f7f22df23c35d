import {useTranslation} from 'react-i18next';
import type {MenuVenue} from '../../../api/menus';
import {Button, type ButtonProps} from '../../../components/Button';
import {useMessageVenue} from '../../../components/useMessageVenue';

interface AskButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  venue: MenuVenue;
  itemName: string;
}

/** Renders nothing for a venue without a messaging number. */
export function AskButton({venue, itemName, ...buttonProps}: AskButtonProps) {
  const {t} = useTranslation('menu');
  const messageVenue = useMessageVenue(venue);
  if (!venue.messaging_number) {
    return null;
  }

  return (
    <Button
      {...buttonProps}
      icon="message-text-outline"
      label={t('ask.action')}
      aria-label={t('ask.label', {name: itemName})}
      onPress={() => messageVenue(t('ask.message', {name: itemName}))}
    />
  );
}
