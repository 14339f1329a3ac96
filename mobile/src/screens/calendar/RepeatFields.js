import { repeats } from '@inro/rules/calendar.js';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plainDate } from '../../calendar/eventTimes.js';
import { Card } from '../../components/Card.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useDatePicker } from './useDatePicker.js';

export function RepeatFields({ form: { control, getValues }, event }) {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useDatePicker();
  const [asking, setAsking] = useState(null);
  const { value: repeat, onChange: setRepeat } = useController({ control, name: 'repeat' }).field;
  const { value: until, onChange: setUntil } = useController({ control, name: 'repeatUntil' }).field;
  const kinds = event.repeat === 'custom' ? [...repeats, 'custom'] : repeats;
  const count = repeat === event.repeat && event.repeatCount;
  const noLastDay = count ? t('calendar.times', { count }) : t('calendar.form.never');

  function pickLastDay() {
    const start = parseISO(getValues('start'));
    picker.open({
      label: t('calendar.form.until'),
      mode: 'date',
      value: until ? parseISO(until) : addMonths(start, 1),
      onChange: (date) => setUntil(plainDate(Math.max(date, start))),
    });
  }

  const sheets = {
    repeat: {
      choices: kinds.map((value) => ({ value, label: t(`calendar.repeats.${value}`) })),
      value: repeat,
      onChoose: setRepeat,
    },
    until: {
      choices: [
        { value: false, label: noLastDay },
        { value: true, label: t('calendar.form.onDate') },
      ],
      value: Boolean(until),
      onChoose: (hasLastDay) => (hasLastDay ? pickLastDay() : setUntil(null)),
    },
  };
  const row = (name, value) => (
    <Row chevron title={t(`calendar.form.${name}`)} value={value} onPress={() => setAsking(name)} />
  );

  return (
    <Card>
      {row('repeat', t(`calendar.repeats.${repeat}`))}
      {repeat !== 'none' && row('until', until ? format.shortDate(parseISO(until)) : noLastDay)}
      {asking && (
        <ChoiceSheet title={t(`calendar.form.${asking}`)} {...sheets[asking]} onClose={() => setAsking(null)} />
      )}
      {picker.sheet}
    </Card>
  );
}
