import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {IconName} from './Icon';

interface FilterChipsProps<Value> {
  options: readonly {value: Value; label: string; icon?: IconName}[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A single-choice filter that starts with "All". */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const {t} = useTranslation();
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('all')}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
