import type {ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {InlineIcon} from '../Icon';
import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

export interface FieldLabelProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  isOptional?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The props of every field that is bound to a form. */
export interface ControlledFieldProps<
  Values extends FieldValues,
> extends FieldLabelProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

interface FieldProps extends FieldLabelProps {
  error?: string;
  /** At the end of the label's line, such as a character count. */
  detail?: string;
  children: ReactNode;
}

/** Frames any control with a label above it and a hint or error below it. */
export function Field({
  label,
  hint,
  isOptional = false,
  error,
  detail,
  children,
  style,
}: FieldProps) {
  const {t} = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
          {isOptional && (
            <Text
              variant="caption"
              color="textSecondary">{` · ${t('optional')}`}</Text>
          )}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
      <FieldError label={label} message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldErrorProps {
  /** Names the field in the announcement. */
  label?: string;
  message?: string;
}

export function FieldError({label, message}: FieldErrorProps) {
  useAnnouncement(message && label ? `${label}: ${message}` : message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <InlineIcon
        name="alert-circle"
        size={16}
        color="warning"
        style={styles.errorIcon}
      />
      <Text variant="caption" color="warning" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  // A detail that does not fit moves to a line of its own instead of squeezing the label.
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  label: {flexGrow: 1, flexShrink: 1},
  fill: {flex: 1},
  errorIcon: {marginTop: 1},
});
