import { after, afterEach, before } from 'node:test';
import { drawChart } from '../../../dev/systems/mail/pictures.js';
import { addMailCompany, startTestMailServer } from '../../helpers/mail.js';
import { startPhones } from '../../helpers/phones.js';
import { startConvertingInro } from '../../helpers/viewer.js';

export const remoteFetches = [];
const publicFetch = () => async (url) => remoteFetches.push(url) && new Response(png);

export const [inro, server, png] = await Promise.all([
  startConvertingInro({ given: { publicFetch } }),
  startTestMailServer(),
  drawChart(),
]);
export const company = await addMailCompany(inro, server);
export let phones;

export function withPhones() {
  before(async () => (phones ??= await startPhones(inro)));
  afterEach(() => phones.closeAll());
}

after(async () => {
  await phones?.stop();
  await inro.stop();
  await server.stop();
});
