import { BY_UID } from './folders.js';
import { bodiesOf, decodeBody, treeOf } from './parts.js';
import { wordsOf } from './plainText.js';

// As much as one row shows: 64 Latin letters, or 21 Japanese ones.
const PREVIEW_BYTES = 64;
// HTML often opens with a long style sheet.
const OPENING_BYTES = { 'text/plain': 600, 'text/html': 12_000 };

function shortened(text) {
  const line = text
    .replace(/^>.*|\u034f|[\u200b-\u200f\ufeff\ufffd]/gm, '')
    .replace(/\s+/g, ' ')
    .trim();
  const { read } = new TextEncoder().encodeInto(line, new Uint8Array(PREVIEW_BYTES));
  return read < line.length ? `${line.slice(0, read).trimEnd()}…` : line;
}

async function previewOf(body, bytes) {
  const { text, html } = await decodeBody(body, bytes, { skipTextToHtml: true });
  return shortened(html ? wordsOf(html) : (text ?? ''));
}

/** The first words of each mail, by UID. Mails of the same shape share one command. */
export async function fetchPreviews(client, mails) {
  const shapes = new Map();
  for (const { uid, bodyStructure } of mails) {
    const [body] = bodiesOf(treeOf(bodyStructure), 'text/plain');
    const shape = body && `${body.part} ${body.type}`;
    if (shape) shapes.set(shape, (shapes.get(shape) ?? new Map()).set(uid, body));
  }
  const previews = new Map();
  for (const bodies of shapes.values()) {
    const [{ part, type }] = bodies.values();
    const query = { bodyParts: [{ key: part, start: 0, maxLength: OPENING_BYTES[type] }] };
    for (const { uid, bodyParts } of await client.fetchAll([...bodies.keys()], query, BY_UID)) {
      if (bodyParts) previews.set(uid, await previewOf(bodies.get(uid), bodyParts.get(part)));
    }
  }
  return previews;
}
