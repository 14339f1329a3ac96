import { line, tenantCode } from '@inro/rules/fields.js';
import { regionSchema } from '@inro/rules/phones.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { newId } from '../platform/ids.js';
import { Problem, validate } from '../platform/problem.js';
import { contributions } from '../platform/process.js';
import { announceAccessChange } from './accessChanges.js';
import { findNetworkOverlap, findTenantByCode, insertTenant, updateContract, updateTenant } from './sql.js';

const networksSchema = z.array(z.union([z.cidrv4(), z.cidrv6()], 'Write a range such as 10.1.0.0/16'));

const newTenantSchema = z.object({
  code: tenantCode,
  name: line(),
  region: regionSchema.default('JP'),
  privateNetworks: networksSchema.default([]),
});

const tenantChangeSchema = z
  .object({ name: line().optional(), privateNetworks: networksSchema.optional() })
  .refine((change) => change.name || change.privateNetworks, 'Name something to change');

async function claimNetworks(tx, tenantId, networks = []) {
  const overlap = await findNetworkOverlap(tx, tenantId, networks);
  if (overlap) {
    throw new Problem('conflict', { message: `The private networks overlap ${overlap.network} of ${overlap.code}.` });
  }
}

export async function createTenant(services, input) {
  const fields = { ...validate(newTenantSchema, input), id: newId() };
  return services.db.transaction(async (tx) => {
    await claimNetworks(tx, fields.id, fields.privateNetworks);
    const tenant = await insertTenant(tx, fields);
    if (!tenant) throw new Problem('already_exists', { message: `The company code ${fields.code} is taken.` });
    for (const onTenantCreated of contributions(services, 'onTenantCreated'))
      await onTenantCreated(services, tx, tenant);
    await recordAudit(tx, { tenant }, 'tenant.created');
    return tenant;
  });
}

export async function changeTenant(services, tenantId, input) {
  const change = validate(tenantChangeSchema, input);
  return services.db.transaction(async (tx) => {
    await claimNetworks(tx, tenantId, change.privateNetworks);
    const tenant = await updateTenant(tx, tenantId, change);
    await recordAudit(tx, { tenant }, 'tenant.changed', change);
    await announceAccessChange(services, tx, { tenantId });
    return tenant;
  });
}

export async function tenantWithCode({ db }, code) {
  const tenant = await findTenantByCode(db, code);
  if (!tenant) throw new Problem('not_found', { message: `No company has the code ${code}.` });
  return tenant;
}

export const setContractActive = (services, tenantId, active) =>
  services.db.transaction(async (tx) => {
    const tenant = await updateContract(tx, tenantId, active);
    await recordAudit(tx, { tenant }, active ? 'contract.resumed' : 'contract.suspended');
    await announceAccessChange(services, tx, { tenantId });
    return tenant;
  });
