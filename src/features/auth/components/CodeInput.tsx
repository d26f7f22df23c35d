import {TextInput, View} from 'react-native';

import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  /** Receives digits only, so a pasted code may contain spaces. */
  onChange: (code: string) => void;
}

/** One cell per digit, under an invisible input that takes typing, pasting and autofill. */
export function CodeInput({label, value, isInvalid, onChange}: CodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              index === value.length && styles.activeCell,
            ]}>
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: {borderColor: colors.accent},
  invalidCell: {borderColor: colors.warning},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // iOS ignores touches on a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
}));
