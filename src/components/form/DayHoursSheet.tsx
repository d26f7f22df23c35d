import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHoursText} from '../../i18n/useHoursText';
import {
  DAYS_FROM_MONDAY,
  getWeeklyIntervals,
  hasOverlap,
  type OpeningHours,
  replaceWeeklyIntervals,
} from '../../utils/openingHours';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {ChipRow} from '../ChipRow';
import {Field} from './Field';
import {DEFAULT_INTERVAL, IntervalsEditor} from './IntervalsEditor';

const WEEKDAYS = [1, 2, 3, 4, 5];

interface DayHoursSheetProps {
  hours: OpeningHours;
  day: number;
  onChange: (hours: OpeningHours) => void;
  onClose: () => void;
}

/** Edits the usual hours of `day`, and copies them to the other selected days. */
export function DayHoursSheet({
  hours,
  day,
  onChange,
  onClose,
}: DayHoursSheetProps) {
  const {t} = useTranslation(['hours', 'common']);
  const {getDayName} = useHoursText();
  const [days, setDays] = useState([day]);
  const [intervals, setIntervals] = useState(() =>
    hours.weekly.length === 0
      ? [DEFAULT_INTERVAL]
      : getWeeklyIntervals(hours, day),
  );

  function toggleDay(toggledDay: number) {
    setDays(
      days.includes(toggledDay)
        ? days.filter(selectedDay => selectedDay !== toggledDay)
        : [...days, toggledDay],
    );
  }

  function applyHours() {
    onChange(replaceWeeklyIntervals(hours, days, intervals));
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={getDayName(day)}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.apply')}
          disabled={days.length === 0 || hasOverlap(intervals)}
          onPress={applyHours}
        />
      }>
      <IntervalsEditor intervals={intervals} onChange={setIntervals} />
      <Field label={t('editor.applyTo')}>
        <ChipRow isWrapping>
          <Chip
            label={t('editor.everyDay')}
            icon="calendar-week"
            onPress={() => setDays(DAYS_FROM_MONDAY)}
          />
          <Chip
            label={t('editor.weekdays')}
            icon="briefcase-outline"
            onPress={() => setDays(WEEKDAYS)}
          />
        </ChipRow>
        <ChipRow isWrapping>
          {DAYS_FROM_MONDAY.map(chipDay => (
            <Chip
              key={chipDay}
              label={getDayName(chipDay)}
              isSelected={days.includes(chipDay)}
              onPress={() => toggleDay(chipDay)}
            />
          ))}
        </ChipRow>
      </Field>
    </BottomSheet>
  );
}
