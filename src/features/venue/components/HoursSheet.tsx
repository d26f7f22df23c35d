import {useTranslation} from 'react-i18next';
import type {VenueDetail} from '../../../api/venues';
import {BottomSheet} from '../../../components/BottomSheet';
import {Card} from '../../../components/Card';
import {useOpenStatus} from '../../../components/OpenStatus';
import {WeeklyHours} from '../../../components/WeeklyHours';

interface HoursSheetProps {
  venue: VenueDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function HoursSheet({venue, ...sheetProps}: HoursSheetProps) {
  const {t} = useTranslation('venue');
  const status = useOpenStatus(venue.opening_hours);
  return (
    <BottomSheet {...sheetProps} title={t('hours')} subtitle={status.text}>
      <Card>
        <WeeklyHours hours={venue.opening_hours} />
      </Card>
    </BottomSheet>
  );
}
