import { z } from 'zod';

export const companyAppTypes = ['webapp', 'crm', 'sfa'];

export const companyAppOptionsSchema = z.strictObject({
  signOn: z.enum(['jwt', 'header', 'basic', 'oidc', 'none']).default('jwt'),
  header: z
    .string()
    .regex(/^[A-Za-z][A-Za-z0-9-]{0,63}$/, 'Write a header name such as Remote-User')
    .optional(),
});
