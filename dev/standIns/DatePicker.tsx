import {format, parse} from 'date-fns';
import {useState, type FormEvent} from 'react';
import {Modal} from 'react-native';

import type {DatePickerProps} from '../../src/platform/types';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export function DatePicker(props: DatePickerProps) {
  const {mode, value, minimumDate, maximumDate} = props;
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));

  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && mode === 'date' ? format(limit, inputFormat) : undefined;
  }

  function submitValue(event: FormEvent) {
    event.preventDefault();
    // Like the phone's pickers, keep the part of `value` that was not asked for.
    const parts = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: text,
    };
    props.onConfirm(
      parse(`${parts.date} ${parts.time}`, 'yyyy-MM-dd HH:mm', value),
    );
  }

  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div className="fill date-picker" data-scheme={props.colorScheme}>
        <form data-testid="date-picker" onSubmit={submitValue}>
          <label>
            {props.title}
            <input
              required
              type={mode}
              lang={props.locale}
              value={text}
              min={formatLimit(minimumDate)}
              max={formatLimit(maximumDate)}
              onChange={event => setText(event.target.value)}
            />
          </label>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
