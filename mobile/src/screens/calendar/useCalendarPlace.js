import { startOfDay } from 'date-fns/startOfDay';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from '../../session/context.js';
import { oncePer } from '../../session/oncePer.js';
import { useNow } from '../../session/useNow.js';

const placeOf = oncePer(() => createStore(() => ({ view: 'day', day: null })));

/** The `view` and `day` that the calendar shows, which `show` changes. With no day chosen, it follows today. */
export function useCalendarPlace() {
  const store = placeOf(useWorkspace());
  const { view, day } = useStore(store);
  const now = useNow();
  return { view, day: startOfDay(day ?? now), now, show: store.setState };
}
