import { after, before } from 'node:test';
import { domains } from '../../../server/src/domains.js';
import { appsPolicy, signOn, startSite } from '../../helpers/companyApps.js';
import { startInro } from '../../helpers/inro.js';

// Without the preview's additions, and with one address for all processes.
const AS_IN_PRODUCTION = { given: { domains }, environment: { PUBLIC_URL: 'https://inro.example' } };

/** A server and the sites `crm` and `wiki`, for one suite. `enter` signs someone from a new company on to `crm`. */
export function setUpGateway() {
  const world = {
    async enter(options, { policy, ...fields } = {}) {
      const { inro, crm, wiki } = world;
      const apps = appsPolicy([crm, options], [wiki, { signOn: 'none' }]);
      const company = await inro.addCompany({ policy: { ...apps, ...policy }, ...fields });
      const person = await company.addPerson();
      return { company, person, ...(await signOn(inro, person, crm)) };
    },
    lastRequest: () => world.crm.requests.at(-1),
  };
  before(async () => {
    const [inro, crm, wiki] = await Promise.all([startInro(AS_IN_PRODUCTION), startSite('crm'), startSite('wiki')]);
    Object.assign(world, { inro, crm, wiki });
  });
  after(() => Promise.all([world.inro.stop(), world.crm.stop(), world.wiki.stop()]));
  return world;
}
