import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../session/context.js';

const LOCALES = { en: enGB, ja };
const NEAR_DAYS = { '-1': 'common.tomorrow', 0: 'common.today', 1: 'common.yesterday' };
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

function formatBytes(bytes) {
  const power = Math.min(Math.floor(Math.log2(bytes || 1) / 10), BYTE_UNITS.length - 1);
  const amount = bytes / 1024 ** power;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${BYTE_UNITS[power]}`;
}

function createFormats(t, locale, clock) {
  const pattern = (name) => (date) => format(date, t(`common.formats.${name}`), { locale });
  const daysAgo = (date) => differenceInCalendarDays(clock.now(), date);
  const inYear = (name) => (date) => pattern(isSameYear(date, clock.now()) ? name : `${name}WithYear`)(date);
  const [time, weekday, shortDate, longDate] = [
    pattern('time'),
    pattern('weekday'),
    inYear('shortDate'),
    inYear('longDate'),
  ];
  const day = (date) => (daysAgo(date) in NEAR_DAYS ? t(NEAR_DAYS[daysAgo(date)]) : longDate(date));

  /** For the corner of a list row: a time today, a weekday this week, else a date. */
  function recent(date) {
    const days = daysAgo(date);
    if (days === 0) return time(date);
    return days > 0 && days < 7 ? weekday(date) : shortDate(date);
  }

  const dateTime = (date) => t('common.dayAndTime', { day: day(date), time: time(date) });
  return {
    locale,
    time,
    weekday,
    shortDate,
    longDate,
    month: pattern('month'),
    day,
    dateTime,
    recent,
    bytes: formatBytes,
  };
}

/** Dates and sizes in the reader's language and the phone's time zone. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { clock } = useDevice();
  return useMemo(() => createFormats(t, LOCALES[i18n.language], clock), [t, i18n.language, clock]);
}
