import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {usePassport} from '../../../api/passport';
import {Badge} from '../../../components/Badge';

interface StampProgressBadgeProps {
  venueId: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the member has a stamp at the venue. */
export function StampProgressBadge({venueId, style}: StampProgressBadgeProps) {
  const {t} = useTranslation('nearby');
  const card = usePassport({isVisible: false}).data?.cards.find(
    ({venue, stamp_count}) => venue.id === venueId && stamp_count > 0,
  );
  if (!card) {
    return null;
  }
  return (
    <Badge
      tone="reward"
      icon="stamper"
      label={t('card.stamps', {
        stampCount: card.stamp_count,
        stampsNeeded: card.stamps_needed,
        reward: card.reward,
      })}
      style={style}
    />
  );
}
