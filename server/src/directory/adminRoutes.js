import { line } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import express from 'express';
import { z } from 'zod';
import { Problem } from '../platform/problem.js';
import { importDirectory } from './import/importDirectory.js';
import { removePerson, savePerson } from './people.js';
import { personSchema, unitSchema } from './schemas.js';
import { removeUnit, saveUnit } from './units.js';

const editingRoutes = (path, schema, save, remove) => [
  { method: 'POST', path, body: schema, handle: ({ services, actor, body }) => save(services, actor, null, body) },
  {
    method: 'PATCH',
    path: `${path}/:id`,
    body: schema.partial(),
    handle: ({ services, actor, params, body }) => save(services, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: `${path}/:id`,
    handle: ({ services, actor, params }) => remove(services, actor, params.id),
  },
];

export const adminRoutes = [
  ...editingRoutes('/admin/directory/units', unitSchema, saveUnit, removeUnit),
  ...editingRoutes('/admin/directory/people', personSchema, savePerson, removePerson),
  {
    method: 'POST',
    path: '/admin/directory/import',
    readBody: express.raw({ type: (req) => !req.is('multipart'), limit: limits.importBytes }),
    // Strict, so that a misspelt dryRun imports nothing.
    query: z.strictObject({ dryRun: z.stringbool(), markMissingLeft: z.stringbool(), encoding: line(40) }).partial(),
    handle({ services, actor, query, req }) {
      if (!req.body) throw new Problem('invalid_request', { message: 'Send the file itself as the body, not a form.' });
      return importDirectory(services, actor, req.body, query);
    },
  },
];
