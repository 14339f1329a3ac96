import { contactPatchSchema, newContactSchema } from '@inro/rules/contacts.js';
import { version } from '@inro/rules/davFields.js';
import { cursor, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { createContact, deleteContact, readContact, updateContact } from './contacts.js';
import { listContacts } from './listing.js';

const answer =
  (behaviour) =>
  ({ services, actor, params, query, body }) =>
    behaviour(services, actor, { ...params, ...query, ...body });

export const routes = [
  {
    method: 'GET',
    path: '/contacts',
    query: z.object({ q: text(200).optional(), cursor }),
    handle: answer(listContacts),
  },
  { method: 'POST', path: '/contacts', body: newContactSchema, handle: answer(createContact) },
  { method: 'GET', path: '/contacts/:id', handle: answer(readContact) },
  { method: 'PATCH', path: '/contacts/:id', body: contactPatchSchema, handle: answer(updateContact) },
  { method: 'DELETE', path: '/contacts/:id', query: z.object({ version }), handle: answer(deleteContact) },
];
