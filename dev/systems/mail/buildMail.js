import MailComposer from 'nodemailer/lib/mail-composer';
import { SITE_ID } from './labels.js';

/** The source of a mail from nodemailer's fields, with `label` marked as Outlook would. */
export function buildMail({ label, headers, ...fields }) {
  const entries = label && ['Enabled=true', `Name=${label.name}`, `SiteId=${SITE_ID}`, 'Method=Standard'];
  const marking = entries && { msip_labels: entries.map((entry) => `MSIP_Label_${label.id}_${entry};`).join(' ') };
  return new MailComposer({ ...fields, headers: { ...marking, ...headers }, newline: 'windows' }).compile().build();
}
