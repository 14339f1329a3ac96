import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { addChatters, addGroup, connect, fetchAll, NO_RATE_LIMIT } from '../../helpers/chat.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { upload } from '../../helpers/viewer.js';

describe('editing, deleting and attachments', () => {
  let inro, emi, taro, nao, room, pdf, photo;
  const edit = async (person, { id }, body) => (await person.ask({ type: 'edit', messageId: id, body })).code;
  const remove = async (person, { id }) => (await person.ask({ type: 'delete', messageId: id })).code;
  const editOf = async ({ id }) => (await taro.next('edited', ({ message }) => message.id === id)).message;
  const opening = async (person, { fileRef }) => outcome(await person.get(`/files/${fileRef}`));
  const storedFiles = async () => (await inro.services.db.rows('SELECT FROM stored_files')).length;

  before(async () => {
    inro = await startInro(NO_RATE_LIMIT);
    ({ emi, taro, nao, room } = await addChatters(inro));
    const png = sharp({ create: { width: 8, height: 6, channels: 3, background: 'teal' } }).png();
    pdf = (await upload(emi, 'Quote.pdf', '%PDF-1.4')).body;
    photo = (await upload(emi, 'Shelf.png', await png.toBuffer())).body;
  });
  after(() => inro.stop());

  it('edits one’s own text, within the same limits', async () => {
    const message = await emi.say(room, 'At 10');
    assert.equal(await edit(taro, message, 'At 9'), 'not_your_message');
    assert.equal(await remove(taro, message), 'not_your_message');
    assert.equal(await edit(nao, message, 'At 9'), 'not_found');
    for (const body of ['', 'x'.repeat(4001), '\0']) assert.equal(await edit(emi, message, body), 'invalid_body');

    await edit(emi, message, 'At 11');
    const { body, editedAt, createdAt } = await editOf(message);
    assert.equal(body, 'At 11');
    assert.ok(editedAt >= createdAt);
  });

  it('edits a file’s caption and keeps the file, but never edits an inline image', async () => {
    const withFile = await emi.say(room, undefined, { kind: 'file', fileRef: pdf.id });
    assert.equal(withFile.body, 'Quote.pdf');
    await edit(emi, withFile, 'Revised');
    const { body, fileRef } = await editOf(withFile);
    assert.deepEqual([body, fileRef], ['Revised', withFile.fileRef]);

    const image = await emi.say(room, 'The shelf', { kind: 'inlineImage', fileRef: photo.id });
    assert.equal(await edit(emi, image, 'Another shelf'), 'not_editable');
    assert.equal(await remove(emi, image), undefined);
  });

  it('leaves nothing of a deleted message anywhere', async () => {
    const filesBefore = await storedFiles();
    const first = await emi.say(room, 'The secret price', { fileRef: pdf.id });
    assert.equal((await taro.say(room, 'Noted', { replyTo: first.id })).quote.body, 'The secret price');
    const last = await emi.say(room, 'The secret date');
    for (const message of [first, last]) await remove(emi, message);
    await taro.next('deleted', ({ messageId, roomId }) => messageId === last.id && roomId === room.id);

    for (const path of [
      '/rooms',
      '/rooms?brief=true',
      `/rooms/${room.id}/messages`,
      `/rooms/${room.id}/changes?since=0`,
    ]) {
      const answer = JSON.stringify(await fetchAll(taro, path));
      assert.match(answer, /"deleted":true/);
      assert.doesNotMatch(answer, new RegExp(`secret|${first.fileRef}`));
    }
    assert.deepEqual(await fetchAll(taro, '/messages?q=secret'), []);
    assert.equal((await emi.say(room, 'The secret price', { clientId: first.clientId })).body, '');
    assert.equal(await opening(emi, first), '404 not_found');
    assert.equal(await storedFiles(), filesBefore);
  });

  it('lets a delete win its race with an edit', async () => {
    const otherPhone = await connect(inro, emi);
    for (let round = 0; round < 8; round += 1) {
      const message = await emi.say(room, 'Draft');
      const [editOutcome] = await Promise.all([edit(otherPhone, message, 'Edited'), remove(emi, message)]);
      assert.ok([undefined, 'not_found'].includes(editOutcome));
      assert.equal(await edit(emi, message, 'Back again'), 'not_found');
      const [{ body, deleted }] = (await taro.get(`/rooms/${room.id}/messages`)).body.items;
      assert.deepEqual([body, deleted], ['', true]);
    }
  });

  it('opens an attachment for current members only', async () => {
    const group = await addGroup(emi, [taro]);
    const message = await emi.say(group, 'See this', { fileRef: pdf.id });
    assert.equal(await opening(taro, message), '200');
    assert.equal(await opening(nao, message), '404 not_found');
    await emi.delete(`/rooms/${group.id}/members/${taro.id}`);
    assert.equal(await opening(taro, message), '404 not_found');
  });

  it('keeps no copy for a refused or repeated send', async () => {
    await emi.say(room, 'Once', { fileRef: pdf.id, clientId: 'copy' });
    const filesBefore = await storedFiles();
    await emi.say(room, 'Once', { fileRef: pdf.id, clientId: 'copy' });
    await assert.rejects(taro.say(room, 'Not my upload', { fileRef: pdf.id }), /not_found/);
    await assert.rejects(emi.say(room, 'No image', { kind: 'inlineImage', fileRef: pdf.id }), /invalid_request/);
    assert.equal(await storedFiles(), filesBefore);
  });

  it('counts a person’s reaction once, and does not call it an edit', async () => {
    const { id } = await emi.say(room, 'Signed');
    const react = (person, on) => person.ask({ type: 'react', messageId: id, reaction: 'like', on });
    await Promise.all([react(taro, true), react(taro, true), react(emi, true), react(emi, false)]);
    const [{ reactions, editedAt }] = (await taro.get(`/rooms/${room.id}/messages`)).body.items;
    assert.deepEqual([reactions, editedAt], [{ like: [taro.id] }, null]);
    assert.equal((await react(nao, true)).code, 'not_found');
  });
});
