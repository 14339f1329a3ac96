import { cursor, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { listBranch, listRoles, listUnits } from './browse.js';
import { describePerson } from './people.js';
import { statusSchema } from './schemas.js';
import { searchPeople } from './search.js';
import { suggestPeople } from './suggestions.js';

const q = text(200).default('');
const filter = { unitId: text(2000).optional(), role: text(200).optional(), status: statusSchema.optional() };
const ids = text(2000).transform((joined) => joined.split(','));

const listRoute = (path, list, fields) => ({
  method: 'GET',
  path,
  feature: 'directory',
  query: z.object({ ...fields, cursor }),
  handle: ({ services, actor, query }) => list(services, actor, query),
});

export const routes = [
  listRoute('/directory/people', searchPeople, { q, ...filter }),
  listRoute('/directory/tree', listBranch, filter),
  listRoute('/directory/units', listUnits, { q, ids: ids.optional() }),
  listRoute('/directory/roles', listRoles, { q, ...filter }),
  {
    method: 'GET',
    path: '/directory/people/:id',
    feature: 'directory',
    handle: ({ services, actor, params }) => describePerson(services.db, actor, params.id),
  },
  {
    method: 'GET',
    path: '/people/suggestions',
    query: z.object({ q }),
    handle: ({ services, actor, query }) => suggestPeople(services, actor, query.q),
  },
];
