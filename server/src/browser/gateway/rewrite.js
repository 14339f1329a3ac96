import { Writable } from 'node:stream';
import { parseUrl } from '@inro/rules/hosts.js';

const MOST_HELD = 4096;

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
  while (length > earliest && !' \n"\'>),;='.includes(text[length - 1])) length -= 1;
  return length;
}

/**
 * A stream that writes text into `sink` with links turned to the gateway, and with `scripts` first in the page.
 * It reads bytes as latin1, which leaves every ASCII-compatible encoding intact, Shift_JIS included.
 */
export function rewritingInto(sink, { sites, isHtml, scripts }) {
  let unsent = scripts.map((script) => `<script>${script}</script>`).join('');
  let held = '';

  function rewrite(chunk, isLast) {
    const text = held + chunk;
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
  }

  return new Writable({
    write(chunk, _encoding, done) {
      if (sink.write(rewrite(chunk.toString('latin1'), false), 'latin1')) done();
      else sink.once('drain', done);
    },
    final(done) {
      sink.end(rewrite('', true), 'latin1');
      done();
    },
  });
}
