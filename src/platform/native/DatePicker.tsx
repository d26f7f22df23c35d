import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Button, Modal, Platform, Text, View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import type {DatePickerProps} from '../types';

function AndroidDatePicker(props: DatePickerProps) {
  const {mode} = props;
  // Opening again on a later render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      is24Hour: true,
      firstDayOfWeek: 1,
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, date) => props.onConfirm(date),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const styles = useStyles();
  const [selection, setSelection] = useState(props.value);
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={props.onCancel}
          style={styles.sheet}>
          <View style={styles.header}>
            <Button title={props.cancelLabel} onPress={props.onCancel} />
            <Text role="heading" numberOfLines={1} style={styles.title}>
              {props.title}
            </Text>
            <Button
              title={props.confirmLabel}
              onPress={() => props.onConfirm(selection)}
            />
          </View>
          <DateTimePicker
            mode={props.mode}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            value={selection}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            locale={props.locale}
            themeVariant={props.colorScheme}
            onValueChange={(_event, date) => setSelection(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? (
    <IosDatePicker {...props} />
  ) : (
    <AndroidDatePicker {...props} />
  );
}

const useStyles = createStyles(theme => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: theme.colors.backdrop,
  },
  sheet: {
    alignItems: 'center',
    padding: 12,
    paddingBottom: 40,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: theme.colors.surface,
  },
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {
    ...theme.typography.cardTitle,
    flex: 1,
    textAlign: 'center',
    color: theme.colors.text,
  },
}));
