import { createTenant, setContractActive, tenantWithCode } from '../tenants/index.js';

const CODE = { '--code <code>': 'the company code that people type at sign-in' };

const setContract =
  (active) =>
  async ({ services, options }) =>
    setContractActive(services, (await tenantWithCode(services, options.code)).id, active);

export const tenantCommands = [
  {
    name: 'tenant create',
    description: 'take on a company',
    required: { ...CODE, '--name <name>': "the company's name" },
    optional: {
      '--region <country>': 'the country of phone numbers written without one (default: JP)',
      '--private-networks <ranges>': 'private or loopback ranges that its connectors may reach, as CIDR,CIDR',
    },
    run: ({ services, options }) =>
      createTenant(services, { ...options, privateNetworks: options.privateNetworks?.trim().split(/\s*,\s*/) }),
  },
  {
    name: 'tenant suspend',
    description: "make a company's contract inactive",
    required: CODE,
    run: setContract(false),
  },
  { name: 'tenant resume', description: "make a company's contract active", required: CODE, run: setContract(true) },
];
