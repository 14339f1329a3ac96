import { lacksMandatoryLabel } from '@inro/rules/mail.js';
import libmime from 'libmime';
import { Problem } from '../platform/problem.js';

export const LABEL_HEADER = 'msip_labels';

const ENTRY = /MSIP_Label_([\da-f-]{36})_(\w+)\s*=([^;]*)/gi;
// Any other name would turn the whole header into encoded words, or read as a further entry.
const PLAIN_NAME = /^[\w ()./-]+$/;

export const findLabel = (connector, id) =>
  connector.options.labels.find((label) => label.id.toLowerCase() === id.toLowerCase());

/** The label that a mail may be sent with, or undefined for none. */
export function labelToSend(policy, connector, mail) {
  if (lacksMandatoryLabel(policy, mail)) throw new Problem('label_required');
  if (!mail.sensitivityLabelId) return undefined;
  const label = findLabel(connector, mail.sensitivityLabelId);
  if (!label) throw new Problem('invalid_request', { message: 'sensitivityLabelId: Not a label of this company' });
  return label;
}

/** Microsoft Purview's header for a label that the sender chose. */
export function labelHeaderOf({ options: { siteId } }, label, date) {
  const entries = {
    Enabled: 'True',
    SiteId: siteId,
    SetDate: date.toISOString().replace(/\.\d+/, ''),
    Name: PLAIN_NAME.test(label.name) ? label.name : undefined,
    ContentBits: '0',
    Method: 'Privileged',
  };
  return Object.entries(entries)
    .filter(([, value]) => value)
    .map(([key, value]) => `MSIP_Label_${label.id}_${key}=${value}`)
    .join('; ');
}

/** A mail carries one label for each company that it passed. Ours is given by id; failing that, another's by name. */
export function readLabelHeader(connector, header = '') {
  const labels = new Map();
  for (const [, guid, key, value] of libmime.decodeWords(header).matchAll(ENTRY)) {
    const id = guid.toLowerCase();
    if (!labels.has(id)) labels.set(id, new Map());
    labels.get(id).set(key.toLowerCase(), value.trim());
  }
  const enabled = [...labels].filter(([, entries]) => entries.get('enabled')?.toLowerCase() === 'true');
  const own = enabled.map(([id]) => findLabel(connector, id)).findLast(Boolean);
  if (own) return { sensitivityLabelId: own.id };
  const names = enabled.map(([id, entries]) => (entries.get('name') === id ? undefined : entries.get('name')));
  return { sensitivityLabelId: null, foreignLabel: names.findLast(Boolean)?.slice(0, 60) };
}
