import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCityClock} from '../../api/useCityClock';
import {addCalendarDays} from '../../utils/cityTime';
import {hasOverlap, type OpeningHours} from '../../utils/openingHours';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {Field} from './Field';
import {IntervalsEditor} from './IntervalsEditor';
import {DateButton} from './PickerButtons';

interface DateHoursSheetProps {
  hours: OpeningHours;
  /** The date of the override to edit, or null to add one. */
  initialDate: string | null;
  onChange: (hours: OpeningHours) => void;
  onClose: () => void;
}

/** Edits the hours of a holiday or another special day. */
export function DateHoursSheet({
  hours,
  initialDate,
  onChange,
  onClose,
}: DateHoursSheetProps) {
  const {t} = useTranslation(['hours', 'common']);
  const {date: today, timeZone} = useCityClock();
  const [date, setDate] = useState(initialDate);
  const [isDateMissing, setIsDateMissing] = useState(false);
  const [intervals, setIntervals] = useState(
    hours.overrides.find(override => override.date === initialDate)
      ?.intervals ?? [],
  );
  // Yesterday's override can still be running after midnight; older ones are dropped.
  const yesterday = addCalendarDays(today, -1);
  const otherOverrides = hours.overrides.filter(
    override => override.date !== initialDate && override.date >= yesterday,
  );
  const isDateTaken = otherOverrides.some(override => override.date === date);

  function getDateError(): string | undefined {
    if (isDateTaken) {
      return t('editor.dateTaken');
    }
    return isDateMissing && !date ? t('editor.dateRequired') : undefined;
  }

  function applyHours() {
    if (!date) {
      setIsDateMissing(true);
      return;
    }
    const overrides = [...otherOverrides, {date, intervals}].sort(
      (first, second) => (first.date < second.date ? -1 : 1),
    );
    onChange({...hours, overrides});
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('editor.overrideTitle')}
      subtitle={t('editor.overrideHint')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.apply')}
          disabled={isDateTaken || hasOverlap(intervals)}
          onPress={applyHours}
        />
      }>
      <Field label={t('editor.date')} error={getDateError()}>
        <DateButton
          label={t('editor.date')}
          value={date}
          timeZone={timeZone}
          minimumDate={today}
          isInvalid={Boolean(getDateError())}
          onChange={setDate}
        />
      </Field>
      <IntervalsEditor intervals={intervals} onChange={setIntervals} />
    </BottomSheet>
  );
}
