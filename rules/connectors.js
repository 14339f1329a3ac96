import { z } from 'zod';
import { serverAddress } from './addresses.js';
import { companyAppOptionsSchema, companyAppTypes } from './companyApps.js';
import { line, text } from './fields.js';
import { mailOptionsSchema } from './mail.js';

/** Connectors to a person's own data, which a shared account would expose to colleagues. */
export const personalConnectorTypes = ['mail', 'calendar', 'contacts'];

const common = {
  id: z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/, 'Use up to 64 letters, digits or hyphens'),
  name: line().optional(),
  enabled: z.boolean().default(true),
};

const oauth = z
  .strictObject({
    issuer: serverAddress('https', 'http'),
    clientId: line(500),
    scopes: z.array(line(500)).max(50).default([]),
  })
  .optional();

const webAddress = serverAddress('https', 'http');
const noOptions = z.strictObject({}).default({});

export const connectorSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...common,
    type: z.literal('mail'),
    baseUrl: serverAddress('imaps', 'imap'),
    options: mailOptionsSchema,
    oauth,
  }),
  z.strictObject({
    ...common,
    type: z.enum(['calendar', 'contacts', 'storage']),
    baseUrl: webAddress,
    options: noOptions,
    oauth,
  }),
  z.strictObject({
    ...common,
    type: z.enum(companyAppTypes),
    baseUrl: webAddress,
    options: companyAppOptionsSchema.prefault({}),
  }),
  z.strictObject({
    ...common,
    type: z.literal('phone'),
    baseUrl: z.string().regex(/^tel:\+?[\d*#,-]{0,30}$/, 'Write a dialling prefix such as tel:0033'),
    options: noOptions,
  }),
]);

export const enabledConnectors = (policy, ...types) =>
  policy.connectors.filter((connector) => connector.enabled && types.includes(connector.type));

/** Whether Inro signs in to the connected system with an account that it holds. */
export const takesAccount = ({ type, options }) =>
  companyAppTypes.includes(type) ? options.signOn === 'basic' : type !== 'phone';

const secret = text(2000).min(1, 'Must not be empty');

export const passwordAccountSchema = z.strictObject({ username: line(500), password: secret });

export const clientSecretSchema = z.strictObject({ clientSecret: secret });
