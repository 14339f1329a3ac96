import { DAY, limits } from '@inro/rules/limits.js';
import { calDav, readItems, readPage } from '../dav/index.js';
import { Problem } from '../platform/problem.js';
import { parseDocument } from './document.js';
import { eventIdOf, factsOf, timesOf } from './facts.js';
import { isRecurring, occurrencesBetween } from './occurrences.js';
import { compactText } from './wallTime.js';

// A server reads all-day and floating events in a zone of its own choice, so the range is a day wider each way.
const rangeFilter = (from, to) =>
  '<c:filter><c:comp-filter name="VCALENDAR"><c:comp-filter name="VEVENT">' +
  `<c:time-range start="${compactText(from - DAY)}" end="${compactText(to + DAY)}"/>` +
  '</c:comp-filter></c:comp-filter></c:filter>';

/** The occurrences in one item of a calendar. */
export function readOccurrences(text, collection, { from, to, timeZone }) {
  const document = parseDocument(text, timeZone);
  const facts = new Map();
  return document.series.flatMap((series, position) =>
    occurrencesBetween(document, series, from, to).map((occurrence) => {
      const { component } = occurrence;
      if (!facts.has(component)) facts.set(component, factsOf(component, collection));
      return {
        idSuffix: eventIdOf('', { slot: isRecurring(series) ? occurrence.slot : undefined, position }),
        from: occurrence.from,
        times: timesOf(occurrence),
        facts: facts.get(component),
      };
    }),
  );
}

const keyOf = ({ from, to, timeZone }) => `${from} ${to} ${timeZone}`;

async function readRange(services, actor, range) {
  let count = 0;
  const { items, unreadable } = await readItems(services, actor, calDav, {
    key: keyOf(range),
    filter: rangeFilter(range.from, range.to),
    read(text, collection) {
      const occurrences = readOccurrences(text, collection, range);
      count += occurrences.length;
      if (count <= limits.rangeOccurrences) return occurrences;
      throw new Problem('limit_reached', {
        message: `Over ${limits.rangeOccurrences} events. Ask for a shorter time.`,
      });
    },
  });
  const rows = items.flatMap(({ id, value }) =>
    value.map(({ idSuffix, from, facts, times }) => ({ id: id + idSuffix, sortKey: from, facts, times })),
  );
  return { rows, unreadable };
}

export async function listEvents(services, actor, { cursor, ...range }) {
  const read = () => readRange(services, actor, range);
  const page = await readPage(services, actor, calDav, { key: keyOf(range), cursor, read });
  return { ...page, items: page.items.map(({ id, facts, times }) => ({ id, ...facts, ...times })) };
}
