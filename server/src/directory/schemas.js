import { email, id, line } from '@inro/rules/fields.js';
import { z } from 'zod';

export const MOST_PHONES = 10;

const orEmpty = (schema) => z.union([schema, z.literal('')], { error: ({ errors }) => errors[0][0].message });

export const statusSchema = z.enum(['active', 'left']);

export const personSchema = z.strictObject({
  name: line(),
  unitId: id,
  employeeId: orEmpty(line(100)).optional(),
  reading: orEmpty(line()).optional(),
  company: orEmpty(line()).optional(),
  title: orEmpty(line()).optional(),
  phones: z.array(line()).max(MOST_PHONES).optional(),
  mobiles: z.array(line()).max(MOST_PHONES).optional(),
  extension: orEmpty(line(40)).optional(),
  email: orEmpty(email).optional(),
  status: statusSchema.optional(),
});

export const unitSchema = z.strictObject({
  name: line().regex(/^[^/／]*$/, 'Must not hold a slash, which parts the units of a path'),
  parentId: id.nullable().optional(),
  sortOrder: z.int32().optional(),
});
