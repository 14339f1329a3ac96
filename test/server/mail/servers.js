import { after } from 'node:test';
import { addMailCompany, startTestMailServer } from '../../helpers/mail.js';
import { startConvertingInro } from '../../helpers/viewer.js';

export const [inro, server] = await Promise.all([startConvertingInro(), startTestMailServer()]);
export const company = await addMailCompany(inro, server);

after(async () => {
  await inro.stop();
  await server.stop();
});
