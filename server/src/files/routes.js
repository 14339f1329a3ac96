import { cursor, text } from '@inro/rules/fields.js';
import { fileSorts } from '@inro/rules/files.js';
import { z } from 'zod';
import { listFolder } from './folders.js';
import { openToView } from './items.js';
import { pictureOf } from './pictures.js';
import { acceptUpload, readUpload } from './uploads.js';

export const routes = [
  {
    method: 'GET',
    path: '/files',
    query: z.object({
      folder: text(2000).optional(),
      q: text(200).optional(),
      sort: z.enum(fileSorts).default('name'),
      cursor,
    }),
    handle: ({ services, actor, query }) => listFolder(services, actor, query),
  },
  {
    method: 'GET',
    path: '/files/:id',
    async handle({ services, actor, params }) {
      const { item, viewOnly } = await openToView(services, actor, params.id);
      return { ...item, viewOnly };
    },
  },
  {
    method: 'GET',
    path: '/files/:id/picture',
    async handle({ services, actor, params, res }) {
      const picture = await pictureOf(services, actor, params.id);
      res.type('webp').send(picture);
    },
  },
  {
    method: 'POST',
    path: '/uploads',
    feature: 'deviceUploads',
    readBody: readUpload,
    body: z.object({ name: text(1000).optional() }),
    handle: ({ services, actor, body, req }) => acceptUpload(services, actor, { ...body, upload: req.file }),
  },
];
