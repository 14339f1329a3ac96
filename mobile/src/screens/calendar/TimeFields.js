import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { plainDate } from '../../calendar/eventTimes.js';
import { Card } from '../../components/Card.js';
import { FieldError } from '../../components/Field.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useFormat } from '../../i18n/useFormat.js';
import { makeStyles } from '../../theme/index.js';
import { asAllDay, asTimed, shownTimes, withEnd, withStart } from './formTimes.js';
import { useDatePicker } from './useDatePicker.js';

const CHANGES = { start: withStart, end: withEnd };

export function TimeFields({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const picker = useDatePicker();
  const { control, getValues, setValue, trigger } = form;
  const [allDay, start, end] = useWatch({ control, name: ['allDay', 'start', 'end'] });
  const { errors } = useFormState({ control });
  const [lastTimed, setLastTimed] = useState(null);
  const times = { allDay, start, end };

  function setTimes(changed) {
    for (const [name, value] of Object.entries(changed)) setValue(name, value, { shouldDirty: true });
    const firstDay = plainDate(shownTimes(changed).start);
    if (getValues('repeatUntil') && getValues('repeatUntil') < firstDay) setValue('repeatUntil', firstDay);
    trigger(['start', 'end']);
  }

  function setAllDay(on) {
    if (on) setLastTimed(times);
    setTimes(on ? asAllDay(times) : asTimed(times, lastTimed));
  }

  function pill(name, mode) {
    const value = shownTimes(times)[name];
    const label = t(`calendar.form.${name}.${mode}`);
    const text =
      mode === 'time'
        ? format.time(value)
        : t('calendar.form.date', { weekday: format.weekday(value), date: format.shortDate(value) });
    const onChange = (date) => setTimes(CHANGES[name](times, date));
    return (
      <Touchable
        label={`${label}, ${text}`}
        onPress={() => picker.open({ label, mode, value, onChange })}
        style={styles.target}
      >
        <View style={[styles.pill, errors[name] && styles.invalid]}>
          <Text variant="caption" bold tone={errors[name] ? 'error' : 'accent'}>
            {text}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <Card>
        <Row
          title={t('calendar.allDay')}
          trailing={<Switch aria-label={t('calendar.allDay')} value={allDay} onValueChange={setAllDay} />}
        />
        {Object.keys(CHANGES).map((name) => (
          <Row key={name} style={styles.row}>
            <View style={styles.line}>
              <Text bold style={styles.name}>
                {t(`calendar.form.${name}.label`)}
              </Text>
              {pill(name, 'date')}
              {!allDay && pill(name, 'time')}
            </View>
          </Row>
        ))}
      </Card>
      <FieldError>{(errors.start || errors.end) && t('calendar.form.endBeforeStart')}</FieldError>
      {picker.sheet}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  row: { paddingVertical: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexGrow: 1 },
  target: { minHeight: size.touch, justifyContent: 'center' },
  pill: { paddingHorizontal: 11, paddingVertical: 8, borderRadius: radius.small, backgroundColor: colors.selected },
  invalid: { backgroundColor: colors.errorTint },
}));
