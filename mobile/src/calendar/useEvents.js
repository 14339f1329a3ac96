import { MINUTE } from '@inro/rules/limits.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { listEvents } from '../api/calendar.js';
import { useApiList } from '../api/hooks.js';
import { withSpan } from './eventTimes.js';

// CalDAV has no push, and Home stays open for hours.
const REFRESH_MS = 5 * MINUTE;

/** The paged events between two dates, each with its span, and the number that are `unreadable`. */
export function useEvents(from, to, options) {
  const range = { from: from.toISOString(), to: to.toISOString() };
  const query = useApiList(['calendar', 'events'], listEvents, range, { refetchInterval: REFRESH_MS, ...options });
  const items = useMemo(() => query.items.map(withSpan), [query.items]);
  return { ...query, items, unreadable: query.data?.pages[0].unreadable ?? 0 };
}

export const openEvent = ({ id }) => router.push(`/calendar/${id}`);
