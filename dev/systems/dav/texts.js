const block = (name, lines) => [`BEGIN:${name}`, ...lines.flat().filter(Boolean), `END:${name}`].join('\r\n');

export const vevent = (...lines) => block('VEVENT', ['DTSTAMP:20260101T000000Z', ...lines]);

export const vcalendar = (...parts) => `${block('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Sample//EN', ...parts])}\r\n`;

export const vcard = (...lines) => `${block('VCARD', ['VERSION:3.0', ...lines])}\r\n`;

/** A zone as Outlook writes one. Each observance is `[kind, offsetFrom, offsetTo, rule?]`. */
export const vtimezone = (id, ...observances) =>
  block('VTIMEZONE', [
    `TZID:${id}`,
    observances.map(([kind, from, to, rule]) =>
      block(kind, ['DTSTART:16010101T020000', `TZOFFSETFROM:${from}`, `TZOFFSETTO:${to}`, rule && `RRULE:${rule}`]),
    ),
  ]);
