import {useTranslation} from 'react-i18next';
import type {CampaignSummary} from '../api/campaigns';
import {useCityClock} from '../api/useCityClock';
import {useLanguage} from '../i18n/useLanguage';
import {getServerNow} from '../services/serverClock';
import {countCalendarDays, formatDate} from '../utils/cityTime';
import {Badge} from './Badge';

/** The phone's estimate of the server's clock can trail a campaign that has just started. */
const CLOCK_TOLERANCE_MS = 5000;

interface CampaignBadgeProps {
  campaign: Pick<CampaignSummary, 'starts_at' | 'last_day'>;
}

/** Says when a campaign starts or ends, such as "Starts 17 May" or "Last day tomorrow". */
export function CampaignBadge({campaign}: CampaignBadgeProps) {
  const {t} = useTranslation('campaigns');
  const language = useLanguage();
  const {date: today, timeZone} = useCityClock();
  const remainingDayCount = countCalendarDays(today, campaign.last_day);
  const startsInMs = Date.parse(campaign.starts_at) - getServerNow().getTime();

  if (startsInMs > CLOCK_TOLERANCE_MS) {
    const date = formatDate(campaign.starts_at, 'dayMonth', language, timeZone);
    return (
      <Badge label={t('starts', {date})} icon="calendar-clock" tone="accent" />
    );
  }
  if (remainingDayCount < 0) {
    return <Badge label={t('ended')} />;
  }
  if (remainingDayCount <= 1) {
    const label = t(remainingDayCount ? 'lastDayTomorrow' : 'lastDayToday');
    return <Badge label={label} icon="timer-sand" tone="warning" />;
  }
  const date = formatDate(campaign.last_day, 'dayMonth', language, timeZone);
  return <Badge label={t('until', {date})} icon="tag-outline" tone="reward" />;
}
