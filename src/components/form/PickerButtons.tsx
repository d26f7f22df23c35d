import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useLanguage} from '../../i18n/useLanguage';
import {usePlatform} from '../../platform/PlatformContext';
import type {DatePickerProps} from '../../platform/types';
import {useTheme} from '../../theme/ThemeProvider';
import {formatDate, getCityDate} from '../../utils/cityTime';
import {SelectButton} from './SelectButton';

/** A day without a daylight-saving change, on which every time exists. */
const TIME_PICKER_DATE = '2000-01-10';
export const DEFAULT_TIME = '12:00';

interface PickerButtonProps {
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  onClear?: () => void;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface DateRangeProps {
  timeZone: string;
  /** `yyyy-MM-dd` */
  minimumDate?: string;
  /** `yyyy-MM-dd` */
  maximumDate?: string;
}

/** Picks a `yyyy-MM-dd` date. Without a value, the picker opens on today in `timeZone`. */
export function DateButton({
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
  ...buttonProps
}: PickerButtonProps & DateRangeProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function getInitialDate(): string {
    const date = value || getCityDate(new Date(), timeZone);
    return minimumDate && date < minimumDate ? minimumDate : date;
  }

  return (
    <>
      <SelectButton
        {...buttonProps}
        icon="calendar-blank-outline"
        text={value ? formatDate(value, 'date', language, timeZone) : undefined}
        placeholder={t('form.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          mode="date"
          title={buttonProps.label}
          value={parseISO(getInitialDate())}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onPick={date => onChange(format(date, 'yyyy-MM-dd'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Picks an `HH:mm` time. */
export function TimeButton({
  value,
  onChange,
  ...buttonProps
}: PickerButtonProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectButton
        {...buttonProps}
        icon="clock-outline"
        text={value ?? undefined}
        placeholder={t('form.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          mode="time"
          title={buttonProps.label}
          value={parseISO(`${TIME_PICKER_DATE}T${value || DEFAULT_TIME}`)}
          onPick={date => onChange(format(date, 'HH:mm'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface PickerProps extends Pick<
  DatePickerProps,
  'mode' | 'title' | 'value' | 'minimumDate' | 'maximumDate'
> {
  onPick: (value: Date) => void;
  onClose: () => void;
}

function Picker({onPick, onClose, ...pickerProps}: PickerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {scheme} = useTheme();
  const {DatePicker} = usePlatform();

  return (
    <DatePicker
      {...pickerProps}
      locale={language}
      colorScheme={scheme}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      onCancel={onClose}
      onConfirm={value => {
        onClose();
        onPick(value);
      }}
    />
  );
}
