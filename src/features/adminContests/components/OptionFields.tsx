import {type Control, type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {z} from 'zod';
import {FieldError} from '../../../components/form/Field';
import {Icon} from '../../../components/Icon';
import {Input} from '../../../components/Input';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {OPTION_LETTERS} from '../../../utils/contestSeasons';
import type {questionSchema} from '../questionForm';

type QuestionControl = Control<
  z.input<typeof questionSchema>,
  unknown,
  FieldValues
>;

/** One input per option. Its letter is the radio button that marks it as correct. */
export function OptionFields({control}: {control: QuestionControl}) {
  const {t} = useTranslation('adminContests');
  const styles = useStyles();
  const {field, fieldState} = useController({control, name: 'correctIndex'});
  return (
    <View style={styles.options}>
      <View>
        <Text variant="label">{t('questions.options')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('questions.optionsHint')}
        </Text>
      </View>
      <FieldError message={fieldState.error?.message} />
      {OPTION_LETTERS.map((letter, index) => (
        <OptionField
          key={letter}
          control={control}
          index={index}
          isCorrect={field.value === index}
          onMarkCorrect={() => field.onChange(index)}
        />
      ))}
    </View>
  );
}

interface OptionFieldProps {
  control: QuestionControl;
  index: number;
  isCorrect: boolean;
  onMarkCorrect: () => void;
}

function OptionField({
  control,
  index,
  isCorrect,
  onMarkCorrect,
}: OptionFieldProps) {
  const {t} = useTranslation('adminContests');
  const styles = useStyles();
  const {field, fieldState} = useController({
    control,
    name: `options.${index}`,
  });
  const letter = OPTION_LETTERS[index];
  const label = t('questions.option', {letter});

  return (
    <View style={styles.row}>
      <Pressable
        role="radio"
        aria-label={t('questions.markCorrect', {letter})}
        aria-checked={isCorrect}
        onPress={onMarkCorrect}
        style={[styles.letter, isCorrect && styles.correctLetter]}>
        {isCorrect ? (
          <Icon name="check-bold" size={22} color="success" />
        ) : (
          <Text variant="button">{letter}</Text>
        )}
      </Pressable>
      <View style={styles.field}>
        <Input
          ref={field.ref}
          aria-label={label}
          accessibilityHint={fieldState.error?.message}
          placeholder={label}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
        <FieldError message={fieldState.error?.message} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing, tones}) => ({
  options: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  field: {flex: 1, gap: spacing.xs},
  letter: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  correctLetter: {
    borderColor: colors.success,
    backgroundColor: tones.success.background,
  },
}));
