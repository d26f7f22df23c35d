import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatters} from '../i18n/useFormatters';
import {InlineIcon} from './Icon';
import {Text} from './Text';

const SEPARATOR_WIDTH = 13;
const RATING_GAP = 3;

interface FactLineProps {
  ratingAverage?: number | null;
  ratingCount?: number;
  /** Empty strings are omitted. */
  facts: readonly string[];
  isOnImage?: boolean;
}

/** A line such as "★ 4.7 (128) · Café · 350 m". It wraps between facts, never inside one. */
export function FactLine({
  ratingAverage = null,
  ratingCount,
  facts,
  isOnImage = false,
}: FactLineProps) {
  const {formatNumber} = useFormatters();
  const color = isOnImage ? 'onImage' : 'textSecondary';
  const {fontScale} = useWindowDimensions();
  const separatorWidth = SEPARATOR_WIDTH * fontScale;

  return (
    <View style={styles.clip}>
      {/* Every fact starts with a separator, and the margin clips the one that starts a row. */}
      <View style={[styles.line, {marginLeft: -separatorWidth}]}>
        {ratingAverage !== null && (
          <View
            style={[
              styles.rating,
              {gap: RATING_GAP * fontScale, paddingLeft: separatorWidth},
            ]}>
            <InlineIcon
              name="star"
              size={13}
              color={isOnImage ? 'rewardFill' : 'star'}
            />
            <Text
              variant="caption"
              weight="bold"
              color={isOnImage ? 'onImage' : 'text'}>
              {formatNumber(ratingAverage, 1)}
            </Text>
            {ratingCount !== undefined && (
              <Text variant="caption" color={color}>
                {`(${formatNumber(ratingCount)})`}
              </Text>
            )}
          </View>
        )}
        {facts.filter(Boolean).map((fact, index) => (
          <View key={index} style={styles.fact}>
            <Text
              aria-hidden
              variant="caption"
              color={color}
              align="center"
              style={{width: separatorWidth}}>
              ·
            </Text>
            <Text variant="caption" color={color} style={styles.text}>
              {fact}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  line: {flexDirection: 'row', flexWrap: 'wrap'},
  rating: {flexDirection: 'row', alignItems: 'center'},
  fact: {flexDirection: 'row', maxWidth: '100%'},
  text: {flexShrink: 1},
});
