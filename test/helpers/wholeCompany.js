import { MINUTE } from '@inro/rules/limits.js';
import sharp from 'sharp';
import { startDavServer } from '../../dev/systems/dav/server.js';
import { startWebDavServer } from '../../dev/systems/storage/webDavServer.js';
import { saveAccount } from '../../server/src/connectors/index.js';
import { newId } from '../../server/src/platform/ids.js';
import { appsPolicy, startSite } from './companyApps.js';
import { bodyOf } from './dav.js';
import { addMailCompany, mailConnector, startTestMailServer } from './mail.js';
import { openSocket } from './socket.js';
import { fileAt, newAccount } from './storage.js';
import { render, upload } from './viewer.js';

/** One of each system that a company can connect. */
export async function startSystems() {
  const account = newAccount();
  const started = await Promise.all([
    startTestMailServer(),
    startDavServer(),
    startWebDavServer({ accounts: [account] }),
    startSite('wiki'),
  ]);
  const [mail, dav, drive, site] = started;
  return { mail, dav, drive: { ...drive, account }, site, stop: () => Promise.all(started.map(({ stop }) => stop())) };
}

/** The administrator of a new company, connected to all of `systems`, where they have nothing yet. */
export async function addConnectedAdmin(inro, { mail, dav, drive, site }, policy) {
  const folder = newId();
  await drive.write([{ path: `${folder}/.keep` }]);
  const apps = appsPolicy([site, { signOn: 'none' }]);
  const connectors = [
    ...apps.connectors,
    mailConnector(mail),
    { id: 'calendar', type: 'calendar', baseUrl: dav.url },
    { id: 'contacts', type: 'contacts', baseUrl: dav.url },
    { id: 'drive', type: 'storage', baseUrl: `${drive.url}/${folder}/` },
  ];
  const company = await addMailCompany(inro, mail, { ...apps, connectors, ...policy });
  const admin = await company.addMailUser('Sora Ueda', { role: 'admin' });
  const account = { username: admin.email, password: admin.password };
  await dav.addAccount(account);
  for (const [connectorId, login] of Object.entries({ calendar: account, contacts: account, drive: drive.account })) {
    await saveAccount(inro.services, company, { connectorId, userId: admin.id, ...login });
  }
  return { ...admin, company, putOnDrive: (name, content) => drive.write([{ path: `${folder}/${name}`, content }]) };
}

/** Gives a connected administrator one of everything, each named with `word`, and gives their ids. */
export async function furnish(inro, admin, word) {
  const create = async (path, body) => (await bodyOf(admin.post(path, body))).id;
  const picture = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'purple' } })
    .png()
    .toBuffer();
  const uploaded = (await upload(admin, `${word} card.png`, picture)).body.id;
  await admin.putOnDrive(`${word}.png`, picture);
  const file = (await fileAt(admin, `${word}.png`)).id;

  const attachments = [{ filename: `${word} chart.png`, content: picture }];
  await admin.receive({ subject: `${word} budget`, text: `${word} costs nine million`, attachments });
  const mail = await admin.openNewest();

  const room = await create('/rooms', { title: `${word} team`, memberIds: [] });
  const socket = await openSocket(inro, admin);
  socket.send({ type: 'send', roomId: room, body: `${word}.png`, kind: 'file', fileRef: file });
  socket.send({ type: 'send', roomId: room, body: `${word} ships in May` });
  const [withFile, withText] = await Promise.all([socket.next('message'), socket.next('message')]);
  socket.close();

  const unit = await create('/admin/directory/units', { name: `${word} unit` });
  const contact = await create('/contacts', { name: `${word} buyer`, cardImageRef: uploaded });
  const [start, end] = [-30, 30].map((minutes) => new Date(Date.now() + minutes * MINUTE));
  const site = (await admin.get('/policy')).body.connectors[0].baseUrl;
  return {
    user: admin.id,
    session: (await admin.get('/me/sessions')).body.items[0].id,
    uploaded,
    file,
    render: (await render(admin, file)).id,
    mail: mail.id,
    mailAttachment: mail.attachments[0].id,
    room,
    message: withText.message.id,
    chatAttachment: withFile.message.fileRef,
    unit,
    person: await create('/admin/directory/people', { name: `${word} lead`, unitId: unit, phones: ['+81312345678'] }),
    contact,
    card: (await admin.get(`/contacts/${contact}`)).body.cardImageRef,
    event: await create('/calendar/events', { title: `${word} review`, start, end }),
    bookmark: await create('/browser/bookmarks', { url: site, title: `${word} wiki` }),
  };
}
