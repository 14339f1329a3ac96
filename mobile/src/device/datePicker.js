import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const openDialog = ({ mode, value, onChange }) =>
  DateTimePickerAndroid.open({ mode, value, is24Hour: true, onValueChange: (_event, date) => onChange(date) });

const Inline = ({ mode, value, onChange, label, locale, dark }) => (
  <DateTimePicker
    accessibilityLabel={label}
    mode={mode}
    value={value}
    locale={locale}
    display={mode === 'date' ? 'inline' : 'spinner'}
    themeVariant={dark ? 'dark' : 'light'}
    onValueChange={(_event, date) => onChange(date)}
  />
);

/** Android picks a date or a time in a dialog of its own. Elsewhere the picker is a view, for the app to frame. */
export const datePickerAdapters = () => ({ datePicker: Platform.OS === 'android' ? { openDialog } : { Inline } });
