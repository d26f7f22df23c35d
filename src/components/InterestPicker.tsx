import {useTranslation} from 'react-i18next';
import {type Interest, INTERESTS, interestVisuals} from '../theme/visuals';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

interface InterestPickerProps {
  value: readonly Interest[];
  onChange: (interests: Interest[]) => void;
}

export function InterestPicker({value, onChange}: InterestPickerProps) {
  const {t} = useTranslation();

  function toggleInterest(interest: Interest) {
    onChange(
      value.includes(interest)
        ? value.filter(other => other !== interest)
        : [...value, interest],
    );
  }

  return (
    <ChipRow isWrapping>
      {INTERESTS.map(interest => (
        <Chip
          key={interest}
          label={t(`interests.${interest}`)}
          visual={interestVisuals[interest]}
          isSelected={value.includes(interest)}
          onPress={() => toggleInterest(interest)}
        />
      ))}
    </ChipRow>
  );
}
