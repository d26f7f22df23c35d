import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {OPTION_LETTERS} from '../../../utils/contestSeasons';

interface AnswerOptionProps {
  index: number;
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerOption({
  index,
  text,
  isSelected,
  onPress,
}: AnswerOptionProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={[styles.letter, isSelected && styles.selectedLetter]}>
        <Text variant="button" color={isSelected ? 'onAccent' : 'text'}>
          {OPTION_LETTERS[index]}
        </Text>
      </View>
      <Text variant="cardTitle" style={styles.text}>
        {text}
      </Text>
      {isSelected && <Icon name="check-circle" size={22} color="accent" />}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing, tones}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  letter: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedLetter: {backgroundColor: colors.accentFill},
  text: {flex: 1},
}));
