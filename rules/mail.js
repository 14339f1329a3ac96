import { z } from 'zod';
import { serverAddress } from './addresses.js';
import { line } from './fields.js';

export const mailOptionsSchema = z.strictObject({
  smtpUrl: serverAddress('smtps', 'smtp'),
  labels: z.array(z.strictObject({ id: z.guid(), name: line(), color: line().optional() })).default([]),
  siteId: z.guid().optional(),
});
