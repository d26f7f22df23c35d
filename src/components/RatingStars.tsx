import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../i18n/useLanguage';
import {formatNumber} from '../utils/numbers';
import {Icon, type IconName, InlineIcon} from './Icon';
import {Pressable} from './Pressable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starCount: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starCount) {
    return 'star';
  }
  return roundedRating > starCount - 1 ? 'star-half-full' : 'star-outline';
}

/** Five read-only stars, to the nearest half. */
export function RatingStars({
  rating,
  size = 16,
}: {
  rating: number;
  size?: number;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.summary', {
        rating: formatNumber(
          rating,
          language,
          Number.isInteger(rating) ? 0 : 1,
        ),
      })}
      style={styles.stars}>
      {STAR_COUNTS.map(starCount => (
        <InlineIcon
          key={starCount}
          name={getStarIcon(rating, starCount)}
          size={size}
          color="star"
        />
      ))}
    </View>
  );
}

interface RatingInputProps {
  label: string;
  /** 0 while nothing is chosen. */
  value: number;
  onChange: (value: number) => void;
}

export function RatingInput({label, value, onChange}: RatingInputProps) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.stars}>
      {STAR_COUNTS.map(count => (
        <Pressable
          key={count}
          role="radio"
          aria-label={t('rating.stars', {count})}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.starButton}>
          <Icon
            name={getStarIcon(value, count)}
            size={40}
            color={count <= value ? 'star' : 'borderStrong'}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row'},
  starButton: {padding: 4},
});
