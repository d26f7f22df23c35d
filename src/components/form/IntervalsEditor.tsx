import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useHoursText} from '../../i18n/useHoursText';
import {createStyles} from '../../theme/createStyles';
import {hasOverlap, type TimeInterval} from '../../utils/openingHours';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {SegmentedControl} from '../SegmentedControl';
import {Text} from '../Text';
import {Field, FieldError} from './Field';
import {TimeButton} from './PickerButtons';

export const DEFAULT_INTERVAL: TimeInterval = {open: '09:00', close: '18:00'};
const EVENING_INTERVAL: TimeInterval = {open: '19:00', close: '23:00'};
const MAX_INTERVAL_COUNT = 12;
const MIN_TIME_WIDTH = 104;

const MODES = ['custom', 'allDay', 'closed'] as const;
type Mode = (typeof MODES)[number];

const intervalsByMode: Record<Mode, TimeInterval[]> = {
  custom: [DEFAULT_INTERVAL],
  allDay: [{open: '00:00', close: '00:00'}],
  closed: [],
};

function getMode([firstInterval]: TimeInterval[]): Mode {
  if (!firstInterval) {
    return 'closed';
  }
  const {open, close} = firstInterval;
  return open === '00:00' && close === open ? 'allDay' : 'custom';
}

interface IntervalsEditorProps {
  intervals: TimeInterval[];
  onChange: (intervals: TimeInterval[]) => void;
}

/** Edits the hours of one day. */
export function IntervalsEditor({intervals, onChange}: IntervalsEditorProps) {
  const {t} = useTranslation('hours');
  const styles = useStyles();
  const {formatInterval} = useHoursText();
  const {fontScale} = useWindowDimensions();
  const [mode, setMode] = useState(() => getMode(intervals));

  function changeMode(nextMode: Mode) {
    if (nextMode !== mode) {
      setMode(nextMode);
      onChange(intervalsByMode[nextMode]);
    }
  }

  function changeInterval(index: number, changes: Partial<TimeInterval>) {
    onChange(
      intervals.map((interval, otherIndex) =>
        otherIndex === index ? {...interval, ...changes} : interval,
      ),
    );
  }

  return (
    <View style={styles.editor}>
      <SegmentedControl
        options={MODES.map(value => ({
          value,
          label: t(`editor.modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'custom' &&
        intervals.map((interval, index) => (
          <View key={index} style={styles.interval}>
            <View style={styles.row}>
              <View style={styles.times}>
                <Field
                  label={t('editor.opens')}
                  style={[
                    styles.time,
                    {flexBasis: MIN_TIME_WIDTH * fontScale},
                  ]}>
                  <TimeButton
                    label={t('editor.opens')}
                    value={interval.open}
                    onChange={open => changeInterval(index, {open})}
                  />
                </Field>
                <Field
                  label={t('editor.closes')}
                  style={[
                    styles.time,
                    {flexBasis: MIN_TIME_WIDTH * fontScale},
                  ]}>
                  <TimeButton
                    label={t('editor.closes')}
                    value={interval.close}
                    onChange={close => changeInterval(index, {close})}
                  />
                </Field>
              </View>
              {intervals.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  variant="plain"
                  label={t('editor.removeInterval', {
                    interval: formatInterval(interval),
                  })}
                  onPress={() =>
                    onChange(
                      intervals.filter((_, otherIndex) => otherIndex !== index),
                    )
                  }
                />
              )}
            </View>
            {interval.close <= interval.open && (
              <Text variant="caption" color="textSecondary">
                {t('editor.nextDay')}
              </Text>
            )}
          </View>
        ))}
      {hasOverlap(intervals) && (
        <FieldError message={t('errors.overlapping_intervals')} />
      )}
      {mode === 'custom' && intervals.length < MAX_INTERVAL_COUNT && (
        <Button
          label={t('editor.addInterval')}
          icon="plus"
          variant="tinted"
          size="small"
          onPress={() => onChange([...intervals, EVENING_INTERVAL])}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  editor: {gap: spacing.md},
  interval: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
  times: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  time: {flexGrow: 1},
  addButton: {alignSelf: 'flex-start'},
}));
