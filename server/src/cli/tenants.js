import { changeTenant, createTenant, listTenants, setContractActive, tenantWithCode } from '../tenants/index.js';

const CODE = { '--code <code>': 'the company code that people type at sign-in' };
const NAME = { '--name <name>': "the company's name" };
const NETWORKS = {
  '--private-networks <ranges>': "private or loopback ranges that its connectors may reach, as CIDR,CIDR; '' for none",
};

const withRanges = ({ privateNetworks, ...fields }) => ({
  ...fields,
  privateNetworks: privateNetworks?.split(/[\s,]+/).filter(Boolean),
});

const setContract =
  (active) =>
  async ({ services, options }) =>
    setContractActive(services, (await tenantWithCode(services, options.code)).id, active);

export const tenantCommands = [
  {
    name: 'tenant create',
    description: 'take on a company',
    required: { ...CODE, ...NAME },
    optional: { '--region <country>': 'the country of phone numbers written without one (default: JP)', ...NETWORKS },
    run: ({ services, options }) => createTenant(services, withRanges(options)),
  },
  { name: 'tenant list', description: 'list the companies', run: ({ services }) => listTenants(services.db) },
  {
    name: 'tenant set',
    description: "change a company's name or private networks",
    required: CODE,
    optional: { ...NAME, ...NETWORKS },
    run: async ({ services, options: { code, ...fields } }) =>
      changeTenant(services, (await tenantWithCode(services, code)).id, withRanges(fields)),
  },
  {
    name: 'tenant suspend',
    description: "make a company's contract inactive",
    required: CODE,
    run: setContract(false),
  },
  { name: 'tenant resume', description: "make a company's contract active", required: CODE, run: setContract(true) },
];
