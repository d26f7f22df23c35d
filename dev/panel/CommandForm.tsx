import {useState} from 'react';

interface CommandFormProps {
  label: string;
  actionLabel: string;
  defaultValue: string;
  onSubmit: (value: string) => void;
}

export function CommandForm({
  label,
  actionLabel,
  defaultValue,
  onSubmit,
}: CommandFormProps) {
  const [value, setValue] = useState(defaultValue);
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        onSubmit(value);
      }}>
      <label>
        {label}
        <input
          required
          value={value}
          onChange={event => setValue(event.target.value)}
        />
      </label>
      <button type="submit">{actionLabel}</button>
    </form>
  );
}
