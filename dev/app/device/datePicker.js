import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

function Inline({ mode, value, onChange, label, dark }) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };
  function change({ target }) {
    const { date, time } = { ...parts, [mode]: target.value };
    const picked = parseISO(`${date}T${time}`);
    if (target.value && isValid(picked)) onChange(picked);
  }
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      onChange={change}
      style={{ padding: 12, border: 0, borderRadius: 15, font: '24px system-ui', colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}

/** The browser's date and time inputs play the phone's pickers. */
export const datePickerStandIns = () => ({ datePicker: { Inline } });
