import { z } from 'zod';
import { connectorSchema } from './connectors.js';
import { id, line } from './fields.js';
import { hostPatternSchema } from './hosts.js';

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Write a time as HH:mm');

export const policySchema = z.strictObject({
  copyPasteAllowed: z.boolean(),
  usageWindows: z.array(z.strictObject({ weekday: z.int().min(0).max(6), start: clockTime, end: clockTime })),
  timezone: line(),
  closedDates: z.array(z.iso.date()),
  appListMode: z.enum(['allow', 'block', 'none']),
  appPackages: z.array(line()),
  blockUnknownCalls: z.boolean(),
  defaultDirectoryFilter: z.strictObject({ unitId: id.optional(), role: line().optional() }),
  connectors: z.array(connectorSchema),
  browserAllowlist: z.array(hostPatternSchema),
  sessionIdleMinutes: z.int().min(1),
  mailLabelMandatory: z.boolean(),
  signInMethods: z.array(z.enum(['password', 'sso'])).min(1),
  signInCodeRequired: z.boolean(),
  features: z.strictObject({
    chat: z.boolean(),
    directory: z.boolean(),
    browser: z.boolean(),
    callerId: z.boolean(),
    deviceUploads: z.boolean(),
  }),
});

/** A new company starts closed wherever data could leak. */
export const initialPolicy = {
  copyPasteAllowed: false,
  usageWindows: [],
  timezone: 'UTC',
  closedDates: [],
  appListMode: 'none',
  appPackages: [],
  blockUnknownCalls: false,
  defaultDirectoryFilter: {},
  connectors: [],
  browserAllowlist: [],
  sessionIdleMinutes: 15,
  mailLabelMandatory: false,
  signInMethods: ['password', 'sso'],
  signInCodeRequired: false,
  features: { chat: true, directory: true, browser: true, callerId: true, deviceUploads: true },
};
