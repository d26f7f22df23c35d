import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Pressable} from './Pressable';
import {Text} from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, such as the current setting. */
  value?: string;
  icon?: IconName;
  /** The colour of `icon`. */
  tone?: Tone;
  /** A photo or an avatar, in place of `icon`. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row, such as a badge. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, in place of the chevron. */
  action?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

/**
 * A row of a list or of settings, usually inside a `ListGroup`. At a large font
 * scale it omits `icon` and `leading`, and puts `value` and `trailing` below
 * its text.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  action,
  isSelected,
  isDestructive = false,
  onPress,
  disabled,
}: ListRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress && !action && !isRadio && !isDestructive;
  const bodyStyle = [
    styles.body,
    Boolean(action) && styles.bodyBeforeAction,
    isTextLarge && styles.wideBody,
  ];

  const details = (
    <>
      {Boolean(value) && (
        <Text color="textSecondary" style={!isTextLarge && styles.valueAtEnd}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  const content = (
    <>
      {!isTextLarge && leading}
      {icon && !isTextLarge && (
        <IconTile icon={icon} tone={isDestructive ? 'warning' : tone} />
      )}
      <View style={styles.texts}>
        <Text weight="semibold" color={isDestructive ? 'warning' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isTextLarge && Boolean(value || trailing) && (
          <View style={styles.detailsBelow}>{details}</View>
        )}
      </View>
      {!isTextLarge && details}
      {isRadio && (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'accent' : 'borderStrong'}
        />
      )}
      {hasChevron && (
        <Icon
          name="chevron-right"
          color="textSecondary"
          style={styles.chevron}
        />
      )}
    </>
  );

  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      {onPress ? (
        <Pressable
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isSelected}
          disabled={disabled}
          onPress={onPress}
          style={bodyStyle}>
          {content}
        </Pressable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrappingRow: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  // Leaves room for an icon button; a wider `action` wraps below.
  wideBody: {minWidth: '65%'},
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  bodyBeforeAction: {paddingRight: spacing.sm},
  texts: {flex: 1},
  valueAtEnd: {maxWidth: '40%', textAlign: 'right'},
  detailsBelow: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  chevron: {marginHorizontal: -spacing.xs},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
}));
