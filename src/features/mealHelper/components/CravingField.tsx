import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Field} from '../../../components/form/Field';
import {Photo} from '../../../components/Photo';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals} from '../../../theme/visuals';
import {choiceIcons, CRAVINGS, type MealFormValues} from '../mealForm';

const MIN_TILE_WIDTH = 130;
const VISUAL_SIZE = 36;

const palettes = {
  anything: categoryVisuals.culture,
  filling: categoryVisuals.restaurant,
  light: categoryVisuals.sport,
  sweet: categoryVisuals.bakery,
};

export function CravingField({control}: {control: Control<MealFormValues>}) {
  const {t} = useTranslation('mealHelper');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {field} = useController({control, name: 'craving'});

  return (
    <Field label={t('form.craving')}>
      <View
        role="radiogroup"
        aria-label={t('form.craving')}
        style={styles.grid}>
        {CRAVINGS.map(craving => {
          const isSelected = craving === field.value;
          const icon = isSelected ? 'check-bold' : choiceIcons[craving];
          return (
            <Pressable
              key={craving}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(craving)}
              style={[
                styles.tile,
                {flexBasis: MIN_TILE_WIDTH * fontScale},
                isSelected && styles.selectedTile,
              ]}>
              <Photo visual={{...palettes[craving], icon}} size={VISUAL_SIZE} />
              <Text
                variant="label"
                color={isSelected ? 'accent' : 'text'}
                style={styles.label}>
                {t(`cravings.${craving}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({colors, radii, spacing, tones}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  label: {flexShrink: 1},
}));
