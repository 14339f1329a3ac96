import { Transform } from 'node:stream';
import { parseUrl } from '@inro/rules/hosts.js';

const MOST_HELD = 4096;
// V8 takes several times as long over the bytes of a much longer string.
const SLICE_BYTES = 48 * 1024;

// Whatever must stay ahead of a script: byte-order mark, XML declaration, comments, doctype, <html> and <head>.
const PROLOGUE =
  /^(?:\xef\xbb\xbf)?(?:\s|<\?[^>]*>|<!--[^]*?-->|<!doctype[^>]*>|<html(?:\s[^>]*)?>|<head(?:\s[^>]*)?>)*/i;
const UNFINISHED = /^(<!--|<[^>]*$|$|\xef\xbb?$)/;
const UTF_16 = /^(\xff\xfe|\xfe\xff)/;

const LOADING_TAG = /<(?:script|link)\s[^<>]*>/gi;
const INTEGRITY = /\sintegrity\s*=\s*("[^"]*"|'[^']*'|[^\s>]+)/i;
const NAMED_HOST = /\s(?:src|href)\s*=\s*["']?((?:https?:)?\/\/[^\s"'/>]+)/i;

/** Scripts and style sheets that pass the gateway are rewritten, so their hashes no longer hold. Others' still do. */
const dropIntegrity = (html, sites) =>
  html.replace(LOADING_TAG, (tag) => {
    const [, address] = NAMED_HOST.exec(tag) ?? [];
    const isOwn = !address || sites.appAt(parseUrl(address, sites.apps[0].gatewayOrigin)?.origin);
    return isOwn ? tag.replace(INTEGRITY, '') : tag;
  });

/** How much of `text` can go out now without parting an address or a tag from its rest. */
function safeLength(text, isHtml) {
  const earliest = Math.max(0, text.length - MOST_HELD);
  const tagStart = isHtml ? text.lastIndexOf('<') : -1;
  if (tagStart >= earliest && !text.includes('>', tagStart)) return tagStart;
  let length = text.length;
  while (length > earliest && !' \n"\'>),='.includes(text[length - 1])) length -= 1;
  return length;
}

/** Gives `rewrite(bytes, isLast)`, which takes the chunks of one body in turn and gives latin1 text. */
function createRewriter(sites, { isHtml, scripts }) {
  let unsent = scripts.map((script) => `<script>${script}</script>`).join('');
  let held = '';

  return (bytes, isLast) => {
    const text = held + bytes.toString('latin1');
    const prologue = unsent ? PROLOGUE.exec(text)[0] : '';
    if (unsent && !isLast && text.length < MOST_HELD && UNFINISHED.test(text.slice(prologue.length))) {
      held = text;
      return '';
    }
    const length = isLast ? text.length : Math.max(prologue.length, safeLength(text, isHtml));
    const swapped = sites.toGateway(text.slice(prologue.length, length));
    const start = UTF_16.test(text) ? '' : prologue + unsent;
    held = text.slice(length);
    unsent = '';
    return start + (isHtml && /integrity\s*=/i.test(text) ? dropIntegrity(swapped, sites) : swapped);
  };
}

function rewriteWhole(rewrite, bytes) {
  const texts = [];
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    texts.push(rewrite(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length));
  }
  const result = Buffer.allocUnsafe(texts.reduce((length, text) => length + text.length, 0));
  texts.reduce((offset, text) => offset + result.write(text, offset, 'latin1'), 0);
  return result;
}

/**
 * The step that turns links to the gateway, and puts the page's `scripts` first in it.
 * It reads bytes as latin1, which leaves every ASCII-compatible encoding intact, Shift_JIS included.
 */
export const rewritingStep = (sites, page) => ({
  whole: (bytes) => rewriteWhole(createRewriter(sites, page), bytes),
  stream() {
    const rewrite = createRewriter(sites, page);
    return new Transform({
      transform: (chunk, _encoding, done) => done(null, Buffer.from(rewrite(chunk, false), 'latin1')),
      flush: (done) => done(null, Buffer.from(rewrite(Buffer.alloc(0), true), 'latin1')),
    });
  },
});
