import { serverAddress } from '@inro/rules/addresses.js';
import { line } from '@inro/rules/fields.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { discoverIssuer } from '../connectors/index.js';
import { found, Problem, validate } from '../platform/problem.js';
import { currentPolicy } from '../policy/index.js';
import { deleteFlowsOf, deleteSettings, selectSettings, upsertSettings } from './sql.js';

export const sealedSecrets = { table: 'sso_settings', column: 'sealed_secret', purpose: 'single sign-on secret' };

const settingsSchema = z.strictObject({
  issuer: serverAddress('https', 'http'),
  clientId: line(500),
  clientSecret: line(2000).optional(),
  trustUnverifiedEmail: z.boolean().default(false),
});

// One for each company, so that one company's provider cannot have another's answer delivered to it.
export const redirectUriOf = ({ settings }, tenant) => `${settings.publicUrl}/auth/sso/${tenant.code}/callback`;

/** The settings without their secret, and the address to register at the identity provider. */
export async function showSsoSettings(services, { tenant }) {
  const { sealedSecret, ...settings } = (await selectSettings(services.db, tenant.id)) ?? { issuer: null };
  return { ...settings, redirectUri: redirectUriOf(services, tenant) };
}

/** Saves only what discovery confirms, so that a slip cannot replace settings that work. */
export async function saveSsoSettings(services, by, input) {
  const { clientSecret, ...settings } = validate(settingsSchema, input);
  await discoverIssuer(services, by.tenant, settings).catch(({ message }) => {
    throw new Problem('invalid_request', { message: `issuer: No OpenID provider was found there. ${message}` });
  });
  const sealedSecret = services.sealer.sealJson(sealedSecrets.purpose, { clientSecret });
  await services.db.transaction(async (tx) => {
    await upsertSettings(tx, by.tenant.id, { ...settings, sealedSecret });
    await deleteFlowsOf(tx, by.tenant.id);
    await recordAudit(tx, by, 'sso.changed', settings);
  });
  return showSsoSettings(services, by);
}

export const removeSsoSettings = ({ db }, by) =>
  db.transaction(async (tx) => {
    if (!(await currentPolicy(tx, by.tenant.id)).signInMethods.includes('password')) {
      throw new Problem('conflict', { message: 'Nobody could sign in. Add password to signInMethods first.' });
    }
    await recordAudit(tx, by, 'sso.removed', found(await deleteSettings(tx, by.tenant.id)));
  });

/** The company's provider, as an openid-client `configuration`. */
export async function providerOf(services, tenant) {
  const settings = await selectSettings(services.db, tenant.id);
  if (!settings) throw new Problem('sign_in_method_disabled');
  const secret = services.sealer.openJson(sealedSecrets.purpose, settings.sealedSecret);
  const configuration = await discoverIssuer(services, tenant, { ...settings, ...secret });
  return { configuration, trustUnverifiedEmail: settings.trustUnverifiedEmail };
}
