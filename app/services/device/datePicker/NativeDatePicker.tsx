import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../../../ui/theme';
import { type DatePickerProps, toCalendarDate } from './datePicker';

function parseDates({ value, minDate }: DatePickerProps): { value: Date; minimumDate?: Date } {
  return { value: parseISO(value), minimumDate: minDate ? parseISO(minDate) : undefined };
}

/** The library's component would reopen the dialog, and lose the selection, whenever a callback prop changes. */
function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDates(props),
      mode: 'date',
      onValueChange: (_event, date) => {
        props.onChange(toCalendarDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();

  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...props} />;
  }
  return props.renderSheet(
    <DateTimePicker
      {...parseDates(props)}
      mode="date"
      display="inline"
      locale={`${props.locale}@calendar=gregorian;numbers=latn`}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
      style={styles.calendar}
    />,
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
