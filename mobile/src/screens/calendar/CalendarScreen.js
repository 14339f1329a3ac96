import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfWeek } from 'date-fns/startOfWeek';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useOnline } from '../../session/context.js';
import { AgendaView } from './AgendaView.js';
import { GridView } from './GridView.js';
import { useCalendarPlace } from './useCalendarPlace.js';
import { useDatePicker } from './useDatePicker.js';
import { ViewSwitch } from './ViewSwitch.js';
import { WeekStrip } from './WeekStrip.js';

const WEEK = 7;
const FIRST_MEETING_HOUR = 9;

const createAt = (start) => router.push({ pathname: '/calendar/new', params: { start: +start } });

export function CalendarScreen() {
  const { t } = useTranslation();
  const { locale, month } = useFormat();
  const online = useOnline();
  const picker = useDatePicker();
  const { view, day, now, show } = useCalendarPlace();
  const week = Array.from({ length: WEEK }, (_, offset) => addDays(startOfWeek(day, { locale }), offset));
  const days = view === 'week' ? week : [day];
  const turnBy = (length) => (direction) => show({ day: addDays(day, direction * length) });
  const nextHour = isSameDay(day, now) ? new Date(now).getHours() + 1 : FIRST_MEETING_HOUR;
  const chooseDate = () =>
    picker.open({ label: t('calendar.goToDate'), mode: 'date', value: day, onChange: (date) => show({ day: date }) });

  return (
    <Screen
      header={
        <Header title={month(day)} titleLabel={t('calendar.goToDate')} onTitlePress={chooseDate}>
          <IconButton icon="calendar-today" label={t('common.today')} onPress={() => show({ day: null })} />
          <IconButton
            filled
            icon="plus"
            label={t('calendar.newEvent')}
            disabled={!online}
            onPress={() => createAt(setHours(day, nextHour))}
          />
        </Header>
      }
    >
      <ViewSwitch view={view} onChange={(chosen) => show({ view: chosen })} />
      <WeekStrip
        days={week}
        chosen={day}
        now={now}
        overColumns={view === 'week'}
        onChoose={(chosen) => show({ day: chosen, view: view === 'week' ? 'day' : view })}
        onTurn={turnBy(WEEK)}
      />
      {view === 'agenda' ? (
        <AgendaView key={+day} day={day} />
      ) : (
        <GridView week={week} days={days} now={now} onTurn={turnBy(days.length)} onCreate={createAt} />
      )}
      {picker.sheet}
    </Screen>
  );
}
