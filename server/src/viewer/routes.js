import { cursor, text } from '@inro/rules/fields.js';
import { filePasswordSchema } from '@inro/rules/filePasswords.js';
import { pageWidths } from '@inro/rules/files.js';
import { z } from 'zod';
import { listEntries } from './entries.js';
import { followJob, startRender, toRenderJob } from './jobs.js';
import { pageImage } from './pages.js';
import { submitPassword } from './passwords.js';

const JPEG_START = 0xff;

export const routes = [
  {
    method: 'POST',
    path: '/files/:id/render',
    handle: ({ services, actor, params }) => startRender(services, actor, params.id).then(toRenderJob),
  },
  {
    method: 'GET',
    path: '/render/:id',
    query: z.object({ after: z.coerce.number().int().optional() }),
    handle: ({ services, actor, params, query }) =>
      followJob(services, actor, params.id, query.after).then(toRenderJob),
  },
  {
    method: 'POST',
    path: '/render/:id/password',
    body: filePasswordSchema,
    handle: ({ services, actor, params, body }) =>
      submitPassword(services, actor, params.id, body.password).then(toRenderJob),
  },
  {
    method: 'GET',
    path: '/render/:id/pages/:page',
    query: z.object({ width: z.coerce.number().pipe(z.literal(pageWidths)).default(pageWidths[0]) }),
    async handle({ services, actor, params, query, res }) {
      const image = await pageImage(services, actor, { id: params.id, page: Number(params.page), ...query });
      res.type(image[0] === JPEG_START ? 'jpeg' : 'png').send(image);
    },
  },
  {
    method: 'GET',
    path: '/render/:id/entries',
    query: z.object({ q: text(200).optional(), cursor }),
    handle: ({ services, actor, params, query }) => listEntries(services, actor, params.id, query),
  },
];
