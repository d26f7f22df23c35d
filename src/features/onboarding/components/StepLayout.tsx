import type {ReactNode} from 'react';
import {View} from 'react-native';
import {BackButton} from '../../../components/BackButton';
import {Screen} from '../../../components/Screen';
import {StepIndicator} from '../../../components/StepIndicator';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsLayoutCompact} from '../../../theme/useIsLayoutCompact';

const STEP_COUNT = 3;

interface StepLayoutProps {
  stepIndex: number;
  illustration: ReactNode;
  overline?: string;
  title: string;
  message: string;
  children: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
}

export function StepLayout({
  stepIndex,
  illustration,
  overline,
  title,
  message,
  children,
  footer,
  onBack,
}: StepLayoutProps) {
  const styles = useStyles();
  const isCompact = useIsLayoutCompact();
  return (
    <Screen
      toolbar={
        <View style={styles.header}>
          {onBack && <BackButton onPress={onBack} />}
          <StepIndicator
            stepIndex={stepIndex}
            stepCount={STEP_COUNT}
            style={styles.indicator}
          />
        </View>
      }
      footer={<View style={styles.footer}>{footer}</View>}>
      {!isCompact && illustration}
      <View style={[styles.texts, isCompact && styles.leadingTexts]}>
        {Boolean(overline) && (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="detailTitle">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  indicator: {flex: 1},
  texts: {gap: 6},
  leadingTexts: {marginTop: spacing.md},
  footer: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
}));
