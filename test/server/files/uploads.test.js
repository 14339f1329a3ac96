import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { DAY, limits } from '@inro/rules/limits.js';
import sharp from 'sharp';
import { destroyCopy, keepCopy, openCopy, openFile, storeFile } from '../../../server/src/files/index.js';
import { cleanUp } from '../../../server/src/operations/cleanUp.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { upload } from '../../helpers/viewer.js';

let inro, company, emi, actor;
before(async () => {
  inro = await startInro();
  company = await inro.addCompany();
  emi = await company.addPerson();
  actor = { tenant: company.tenant, user: emi };
});
after(() => inro.stop());

const bytesOf = async (fileId) => (await openFile(inro.services, actor, fileId)).read();

test('an upload is sealed, is its owner’s alone, and no route gives it back', async () => {
  const { body: file } = await upload(emi, '御見積 100%.txt', 'unit price 1180');
  const { id, ...described } = file;
  assert.deepEqual(described, {
    connectorId: null,
    name: '御見積 100%.txt',
    mime: 'text/plain',
    size: 15,
    encrypted: false,
    isArchive: false,
  });
  assert.deepEqual((await emi.get(`/files/${id}`)).body, file);
  assert.equal(outcome(await emi.get(`/files/${id}/picture`)), '422 unreadable');
  assert.equal(outcome(await (await company.addPerson()).get(`/files/${id}`)), '404 not_found');
  const chunks = await inro.services.db.rows('SELECT sealed_bytes FROM blob_chunks');
  assert.ok(chunks.length > 0 && chunks.every((chunk) => !chunk.sealed_bytes.includes('unit price')));
});

test('a photo is turned upright and loses its metadata', async () => {
  const photo = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Emi at home' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok(photo.includes('Emi at home'));
  const { body: file } = await upload(emi, 'photo.JPG', photo);
  assert.deepEqual([file.name, file.width, file.height], ['photo.JPG', 40, 60]);
  for (const image of [await bytesOf(file.id), (await emi.get(`/files/${file.id}/picture`)).body]) {
    const { width, exif } = await sharp(image).metadata();
    assert.deepEqual([width, exif], [40, undefined]);
  }
});

test('a HEIC photo becomes a JPEG, a fax keeps its pages, and neither keeps its metadata', async () => {
  for (const [name, expected] of [
    ['photo.heic', { name: 'photo.jpg', format: 'jpeg', width: 96, pages: undefined }],
    ['fax.tif', { name: 'fax.tif', format: 'tiff', width: 96, pages: 2 }],
  ]) {
    const original = await readFile(new URL(`../../fixtures/images/${name}`, import.meta.url));
    const { body: file } = await upload(emi, name, original);
    const kept = await bytesOf(file.id);
    const { format, width, pages } = await sharp(kept).metadata();
    assert.deepEqual({ name: file.name, format, width, pages }, expected);
    assert.deepEqual([original.includes('Emi at home'), kept.includes('Emi at home')], [true, false]);
  }
});

test('what is no upload, no image or too large is refused', async () => {
  assert.equal(outcome(await emi.post('/uploads', {})), '400 invalid_request');
  assert.equal(outcome(await upload(emi, 'photo.png', 'not a picture')), '422 unreadable');
  assert.equal(outcome(await upload(emi, 'full.bin', Buffer.alloc(limits.uploadBytes))), '200');
  assert.equal(outcome(await upload(emi, 'over.bin', Buffer.alloc(limits.uploadBytes + 1))), '413 too_large');
});

test('the policy can switch uploads off', async () => {
  const strict = await inro.addCompany({ policy: { features: { deviceUploads: false } } });
  assert.equal(outcome(await upload(await strict.addPerson(), 'a.txt', 'a')), '403 feature_disabled');
});

test('bytes come back whole at and around the size of a chunk', async () => {
  for (const size of [0, 1, 2 ** 19 - 1, 2 ** 19, 2 ** 20 + 1]) {
    const bytes = randomBytes(size);
    const { id } = await storeFile(inro.services, actor, { name: 'data.bin', bytes });
    assert.ok(bytes.equals(await bytesOf(id)));
  }
});

test('an upload is gone after a day, and its copy lasts until it is destroyed', async () => {
  const { services, clock } = inro;
  const { body: file } = await upload(emi, 'notes.txt', 'keep me');
  const copy = await keepCopy(services, actor, file.id, 'chat');
  const key = copy.id.replace('chat_', '');
  clock.advance(DAY);
  await assert.rejects(bytesOf(file.id), { code: 'not_found' });
  await cleanUp(services);
  assert.equal(String(await (await openCopy(services, key)).read()), 'keep me');
  await destroyCopy(services.db, copy.id);
  assert.equal(await openCopy(services, key), null);
  assert.deepEqual(await services.db.rows('SELECT id FROM blob_chunks'), []);
});
