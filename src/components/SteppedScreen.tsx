import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Button} from './Button';
import {Screen} from './Screen';
import {StepIndicator} from './StepIndicator';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface SteppedScreenProps {
  title: string;
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  /** Replaces "Step 2 of 6" in the header. */
  progressLabel?: string;
  stepTitle: string;
  stepDescription?: string;
  /** The main button's label on the last step. */
  submitLabel: string;
  /** Called on every step, the last included. Validate the step here. */
  onNext: () => void;
  onPrevious: () => void;
  isSubmitting?: boolean;
  children: ReactNode;
}

/** A long form, one numbered step at a time. The header's back button leaves the form. */
export function SteppedScreen({
  title,
  stepIndex,
  stepCount,
  progressLabel,
  stepTitle,
  stepDescription,
  submitLabel,
  onNext,
  onPrevious,
  isSubmitting,
  children,
}: SteppedScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLastStep = stepIndex === stepCount - 1;
  // The focus stays on the footer's button while the content above it changes.
  useAnnouncement(stepTitle, {skipsFirst: true});

  return (
    <Screen
      title={title}
      subtitle={
        progressLabel ?? t('stepProgress', {step: stepIndex + 1, stepCount})
      }
      scrollKey={stepIndex}
      toolbar={
        <StepIndicator
          stepIndex={stepIndex}
          stepCount={stepCount}
          style={styles.indicator}
        />
      }
      footer={
        <View style={styles.buttons}>
          {stepIndex > 0 && (
            <Button
              label={t('actions.previous')}
              variant="secondary"
              disabled={isSubmitting}
              onPress={onPrevious}
            />
          )}
          <Button
            label={isLastStep ? submitLabel : t('actions.next')}
            isLoading={isSubmitting}
            onPress={onNext}
            style={styles.mainButton}
          />
        </View>
      }>
      <View style={styles.heading}>
        <Text role="heading" variant="figure">
          {stepTitle}
        </Text>
        {Boolean(stepDescription) && (
          <Text color="textSecondary">{stepDescription}</Text>
        )}
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  indicator: {marginHorizontal: spacing.gutter},
  heading: {gap: spacing.xs, paddingTop: spacing.sm},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  mainButton: {flex: 1},
}));
