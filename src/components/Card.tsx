import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {applyOpacity} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Pressable} from './Pressable';

interface CardProps {
  children: ReactNode;
  /** `highlighted` marks the leading choice; `reward` marks stamps and vouchers. */
  variant?: 'default' | 'highlighted' | 'reward';
  /** `compact` suits a card with a thumbnail; `none` suits rows and full-width photos. */
  padding?: 'regular' | 'compact' | 'none';
  /** Screen readers cannot reach a control inside a pressable card: render it as a sibling. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'default',
  padding = 'regular',
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    variant !== 'default' && styles[variant],
    padding !== 'none' && styles[padding],
    style,
  ];
  const content = (
    <>
      {variant === 'reward' && <RewardTint />}
      {children}
    </>
  );

  return onPress ? (
    <Pressable {...viewProps} onPress={onPress} style={cardStyle}>
      {content}
    </Pressable>
  ) : (
    <View
      {...viewProps}
      role={viewProps['aria-label'] ? 'group' : undefined}
      style={cardStyle}>
      {content}
    </View>
  );
}

function RewardTint() {
  const {Gradient} = usePlatform();
  const {colors} = useTheme();
  return (
    <Gradient
      colors={[
        applyOpacity(colors.rewardFill, 0.14),
        applyOpacity(colors.rewardFill, 0.02),
      ]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: {borderColor: colors.accent},
  reward: {borderColor: applyOpacity(colors.reward, 0.45)},
  regular: {padding: spacing.lg},
  compact: {padding: spacing.md},
}));
