import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCityClock} from '../api/useCityClock';
import {useHoursText} from '../i18n/useHoursText';
import {type Tone, toneColorNames} from '../theme/colors';
import {
  getOpenStatus,
  type OpeningHours,
  type OpeningStatus,
  type StatusChange,
} from '../utils/openingHours';
import {Badge} from './Badge';
import {Text} from './Text';

const tones: Record<OpeningStatus['state'], Tone> = {
  open: 'success',
  closingSoon: 'warning',
  closed: 'neutral',
  unknown: 'neutral',
};

/** Returns the current state ("Open"), its next change ("until 01:00") and both as `text`. */
export function useOpenStatus(hours: OpeningHours) {
  const {t} = useTranslation('hours');
  const {getDayName} = useHoursText();
  const clock = useCityClock();
  const {state, nextChange} = getOpenStatus(hours, clock);

  function formatChange({dayOffset, day, time}: StatusChange): string {
    const isWithin24Hours = dayOffset === 1 && time <= clock.time;
    if (dayOffset === 0 || (state !== 'closed' && isWithin24Hours)) {
      return time;
    }
    return dayOffset === 1
      ? t('status.tomorrow', {time})
      : t('status.onDay', {day: getDayName(day), time});
  }

  function getDetail(): string {
    if (!nextChange) {
      return state === 'open' ? t('status.openAllDay') : '';
    }
    const when = formatChange(nextChange);
    if (state === 'open') {
      return t('status.openUntil', {when});
    }
    return t(state === 'closed' ? 'status.opensAt' : 'status.closesAt', {when});
  }

  const label = t(`states.${state}`);
  const detail = getDetail();
  return {
    state,
    tone: tones[state],
    label,
    detail,
    text: `${label} ${detail}`.trim(),
  };
}

interface OpenStatusProps {
  hours: OpeningHours;
  /** `text` suits a list row, `large` a detail screen and `badge` a card. */
  variant?: 'text' | 'large' | 'badge';
}

export function OpenStatus({hours, variant = 'text'}: OpenStatusProps) {
  const {tone, label, detail, text} = useOpenStatus(hours);
  if (variant === 'badge') {
    return <Badge label={text} tone={tone} />;
  }
  const textVariant = variant === 'large' ? 'body' : 'caption';
  return (
    <Text variant={textVariant} color="textSecondary" style={styles.text}>
      <Text
        variant={textVariant}
        weight="semibold"
        color={toneColorNames[tone]}>
        {label}
      </Text>
      {detail && ` ${detail}`}
    </Text>
  );
}

const styles = StyleSheet.create({text: {flexShrink: 1}});
