import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../api/client';
import {useFormatters} from '../i18n/useFormatters';
import {createStyles} from '../theme/createStyles';
import {InlineIcon} from './Icon';
import {Text} from './Text';

interface RatingLabelProps {
  subject: Pick<Schemas['VenueSummary'], 'rating_average' | 'rating_count'>;
}

/** The rating under a detail screen's title. Renders nothing without reviews. */
export function RatingLabel({subject}: RatingLabelProps) {
  const {t} = useTranslation(['reviews', 'common']);
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  if (subject.rating_average === null) {
    return null;
  }
  const rating = formatNumber(subject.rating_average, 1);
  const count = subject.rating_count;
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('common:rating.summary', {rating})}, ${t('count', {count})}`}
      style={styles.label}>
      <InlineIcon name="star" size={17} color="star" />
      <Text weight="bold">{rating}</Text>
      <Text color="textSecondary">({formatNumber(count)})</Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  label: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
