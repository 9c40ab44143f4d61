import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../../components/common';
import { useTheme } from '../../../theme';
import type { DatePickerProps } from '../../types';

// The library's component reopens the dialog on every render with new callbacks, losing the selection.
function AndroidDatePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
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

// iOS has an inline control and no dialog.
function IosDatePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        value={selectedDate}
        locale={`${i18n.language}-IN`}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button
        label={t('actions.done')}
        onPress={() => onConfirm(selectedDate)}
      />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
