import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {ProgressBar} from './ProgressBar';

interface StepIndicatorProps {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  style?: StyleProp<ViewStyle>;
}

export function StepIndicator({
  stepIndex,
  stepCount,
  style,
}: StepIndicatorProps) {
  const {t} = useTranslation();
  const step = stepIndex + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', {step, stepCount})}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={[styles.indicator, style]}>
      {Array.from({length: stepCount}, (_, index) => (
        <ProgressBar
          key={index}
          progress={index <= stepIndex ? 1 : 0}
          height={4}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', gap: 6},
  segment: {flex: 1},
});
