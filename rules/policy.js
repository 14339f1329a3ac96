import { z } from 'zod';
import { connectorSchema } from './connectors.js';
import { id, line } from './fields.js';
import { hostPatternSchema } from './hosts.js';
import { limits } from './limits.js';

const most = limits.policy;

const usageWindow = z
  .strictObject({
    weekday: z.literal([0, 1, 2, 3, 4, 5, 6], 'Write 0 (Sunday) to 6 (Saturday)'),
    start: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Write a time from 00:00 to 23:59'),
    end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Write a time from 00:00 to 24:00'),
  })
  .refine(({ start, end }) => start !== end, {
    path: ['end'],
    error: 'Must differ from the start; a whole day is 00:00 to 24:00',
  });

// Intl takes these too, and reads BST as Bangladesh and CST as Chicago.
const ZONE_ABBREVIATION = /^(?!UTC|GMT)[a-z]{3}$/i;

function isTimeZone(timeZone) {
  if (ZONE_ABBREVIATION.test(timeZone)) return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const appPackagesSchema = z
  .array(
    z
      .string()
      .trim()
      .max(255)
      .regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)*$/, 'Write a package name such as com.example.app'),
  )
  .max(most.appPackages);

function refuseRepeatedIds(connectors, context) {
  const seen = new Set();
  connectors.forEach(({ id: connectorId }, position) => {
    if (seen.has(connectorId)) {
      context.addIssue({ code: 'custom', path: [position, 'id'], message: 'Another connector has this id' });
    }
    seen.add(connectorId);
  });
}

const withoutRepeats = (list) => list.transform((values) => [...new Set(values)]);

export const policySchema = z.strictObject({
  copyPasteAllowed: z.boolean(),
  usageWindows: z.array(usageWindow).max(most.usageWindows),
  timezone: line().refine(isTimeZone, 'Write a time zone such as Asia/Tokyo'),
  closedDates: withoutRepeats(z.array(z.iso.date('Write a date as YYYY-MM-DD')).max(most.closedDates)),
  appListMode: z.enum(['allow', 'block', 'none']),
  appPackages: withoutRepeats(appPackagesSchema),
  blockUnknownCalls: z.boolean(),
  defaultDirectoryFilter: z.strictObject({ unitId: id.optional(), role: line().optional() }),
  connectors: z.array(connectorSchema).max(most.connectors).superRefine(refuseRepeatedIds),
  browserAllowlist: withoutRepeats(z.array(hostPatternSchema).max(most.allowedHosts)),
  sessionIdleMinutes: z.int().min(1).max(most.idleMinutes),
  mailLabelMandatory: z.boolean(),
  signInMethods: withoutRepeats(z.array(z.enum(['password', 'sso'])).min(1)),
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
