import { eventChangesSchema, newEventSchema } from '@inro/rules/calendar.js';
import { limits } from '@inro/rules/limits.js';
import { parseISO } from 'date-fns/parseISO';
import { router, useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchEvent, saveEvent } from '../../api/calendar.js';
import { FormField } from '../../components/Field.js';
import { goBack } from '../../components/Header.js';
import { RecipientsField } from '../../components/RecipientsField.js';
import { EditorScreen, ItemToEdit } from '../../editing/EditorScreen.js';
import { useEditor } from '../../editing/useEditor.js';
import { useNow } from '../../session/useNow.js';
import { CalendarField } from './CalendarField.js';
import { anHourFrom } from './formTimes.js';
import { RepeatFields } from './RepeatFields.js';
import { TimeFields } from './TimeFields.js';
import { useCalendarPlace } from './useCalendarPlace.js';

const BLANK = { title: '', location: '', notes: '', attendees: [], repeat: 'none', repeatUntil: null };
const TIMES = ['allDay', 'start', 'end'];

const toValues = (event) => Object.fromEntries([...Object.keys(BLANK), ...TIMES].map((name) => [name, event[name]]));

function EventForm({ title, event, scope }) {
  const { t } = useTranslation();
  const { show } = useCalendarPlace();
  const editor = useEditor({
    item: event,
    toValues,
    together: TIMES,
    schema: event.id ? eventChangesSchema : newEventSchema,
    load: fetchEvent,
    save: (http, fields) => saveEvent(http, { ...fields, scope }),
    queryKey: ['calendar'],
  });
  const { form } = editor;
  const { control } = form;
  const attendees = useController({ control, name: 'attendees' });

  function leave({ id }) {
    show({ day: parseISO(form.getValues('start')) });
    goBack();
    if (event.id && id !== event.id) router.replace(`/calendar/${id}`);
  }

  const text = (name, props) => (
    <FormField control={control} name={name} label={t(`calendar.${name}`)} invalid={t('editing.tooLong')} {...props} />
  );
  return (
    <EditorScreen title={title} editor={editor} onSaved={leave}>
      {text('title', { invalid: t('calendar.form.titleRequired'), maxLength: 1000 })}
      {text('location')}
      <TimeFields form={form} />
      {scope !== 'one' && <RepeatFields form={form} event={event} />}
      {!event.id && <CalendarField control={control} />}
      <RecipientsField
        label={t('calendar.attendees')}
        placeholder={t('calendar.form.addPeople')}
        value={attendees.field.value}
        onChange={attendees.field.onChange}
        error={attendees.fieldState.error && t('calendar.form.attendeesInvalid', { most: limits.eventAttendees })}
      />
      {text('notes', { multiline: true })}
    </EditorScreen>
  );
}

export function NewEventScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const start = new Date(Number(useLocalSearchParams().start)).getTime() || now;
  return <EventForm title={t('calendar.newEvent')} event={{ ...BLANK, ...anHourFrom(start) }} />;
}

export function EditEventScreen() {
  const { t } = useTranslation();
  const { eventId, scope = 'one' } = useLocalSearchParams();
  const title = t('calendar.editEvent');
  return (
    <ItemToEdit title={title} load={fetchEvent} id={eventId}>
      {(event) => (
        <EventForm
          title={scope === 'all' && event.repeat !== 'none' ? t('calendar.editSeries') : title}
          event={event}
          scope={scope}
        />
      )}
    </ItemToEdit>
  );
}
