import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listCalendars } from '../../api/calendar.js';
import { useApiQuery } from '../../api/hooks.js';
import { Card } from '../../components/Card.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { Row } from '../../components/Row.js';

/** Which calendar a new event goes to, for someone who has more than one. */
export function CalendarField({ control }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { value, onChange } = useController({ control, name: 'calendarId' }).field;
  const { data } = useApiQuery(['calendar', 'calendars'], listCalendars);
  const title = t('common.places.calendar');
  const choices = data?.items
    .filter(({ writable }) => writable)
    .map(({ id, name }) => ({ value: id, label: name || title }));
  if (!(choices?.length > 1)) return null;
  const chosen = choices.find((choice) => choice.value === value) ?? choices[0];
  return (
    <Card>
      <Row chevron title={title} value={chosen.label} onPress={() => setAsking(true)} />
      {asking && (
        <ChoiceSheet
          title={title}
          choices={choices}
          value={chosen.value}
          onChoose={onChange}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
