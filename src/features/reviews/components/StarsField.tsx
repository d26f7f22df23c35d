import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/form/Field';
import {RatingInput} from '../../../components/RatingStars';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

/** Indexed by the number of stars. */
const VERDICTS = ['none', 'bad', 'poor', 'fair', 'good', 'great'] as const;

interface StarsFieldProps {
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function StarsField({value, onChange, error}: StarsFieldProps) {
  const {t} = useTranslation('reviews');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="section" align="center">
        {t('composer.question')}
      </Text>
      <RatingInput label={t('own.rating')} value={value} onChange={onChange} />
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text
          variant="label"
          align="center"
          color={value > 0 ? 'reward' : 'textSecondary'}>
          {t(`composer.verdicts.${VERDICTS[value] ?? 'none'}`)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {alignItems: 'center', gap: spacing.xs},
}));
