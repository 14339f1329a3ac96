import { parseUrl } from '@inro/rules/hosts.js';

const COMPOSE_FIELDS = ['to', 'cc', 'subject', 'body'];

/** The fields of a new mail that a mailto: link gives, or null for any other link. */
export function composeFieldsOf(link) {
  const url = parseUrl(link);
  if (url?.protocol !== 'mailto:') return null;
  // In mailto: a plus is a plus, not a space.
  const given = new URLSearchParams(`to=${url.pathname}&${url.search.slice(1)}`.replace(/\+/g, '%2B'));
  const fields = {};
  for (const [name, value] of given) {
    const field = name.toLowerCase();
    if (value && COMPOSE_FIELDS.includes(field)) fields[field] = fields[field] ? `${fields[field]},${value}` : value;
  }
  return fields;
}
