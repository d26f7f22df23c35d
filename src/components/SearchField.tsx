import {useTranslation} from 'react-i18next';
import {createStyles} from '../theme/createStyles';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the default accessible name. */
  placeholder: string;
}

export function SearchField({style, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {value, placeholder, onChangeText} = inputProps;

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...inputProps}
      style={[styles.field, style]}
    />
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  field: {borderRadius: radii.pill},
  clearButton: {marginRight: -spacing.md},
}));
