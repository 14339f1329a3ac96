import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/useFormat.js';
import { fillsDays, isWithinOneDay } from './eventTimes.js';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** How events that have a span are put into words. */
export function useEventWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const title = (event) => event.title || t('calendar.untitled');
  const dateAndTime = (instant) => `${format.shortDate(instant)} ${format.time(instant)}`;

  function hours(event) {
    const { allDay, from, to } = event;
    if (!allDay)
      return fillsDays(event) ? `${dateAndTime(from)} – ${dateAndTime(to)}` : `${format.time(from)}–${format.time(to)}`;
    return isWithinOneDay(event) ? t('calendar.allDay') : `${format.shortDate(from)} – ${format.shortDate(to - 1)}`;
  }

  function standing({ status, response }) {
    if (status === 'CANCELLED') return t('calendar.cancelled');
    return response && response !== 'accepted' ? t(`calendar.responses.${response}`) : undefined;
  }

  const spoken = (event) =>
    [title(event), hours(event), event.location, standing(event), format.longDate(event.from)]
      .filter(Boolean)
      .join(', ');
  return { title, hours, standing, spoken };
}
