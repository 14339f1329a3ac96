import punycode from 'punycode.js';
import { z } from 'zod';

const PATTERN = /^(\*\.)?([^\s/\\?#@*:[\]%]+|\[[\da-f:.]+\])(?::(\d{1,5}))?$/;
const NAME = /^[a-z\d_-]+(\.[a-z\d_-]+)*$/;
const IP_ADDRESS = /^([\d.]+|\[.+\])$/;
const DEFAULT_PORTS = { 'http:': '80', 'https:': '443' };

export function parseUrl(address, base) {
  try {
    return new URL(address, base);
  } catch {
    return null;
  }
}

export const isWebUrl = (url) => Boolean(url) && url.protocol in DEFAULT_PORTS && !url.username && !url.password;

export const portOf = (url) => url.port || DEFAULT_PORTS[url.protocol];

export const hostnameOf = (url) => url.hostname.replace(/\.$/, '');

/** Path, query and fragment. */
export const pathOf = (url) => url.pathname + url.search + url.hash;

function normalisePattern(written) {
  const [, wildcard = '', host, port] = PATTERN.exec(written) ?? [];
  const url = host && parseUrl(`https://${host}:${port ?? ''}`);
  if (!url || url.port === '0') return null;
  const hostname = hostnameOf(url);
  if (IP_ADDRESS.test(hostname) ? wildcard : !NAME.test(hostname)) return null;
  return wildcard + hostname + (port ? `:${portOf(url)}` : '');
}

/** `wiki.example.com`, `*.example.com` or either with a port, spelt as the URL parser spells hosts. */
export const hostPatternSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(260)
  .transform(normalisePattern)
  .pipe(z.string('Write a host such as wiki.example.com, *.example.com or wiki.example.com:8443'));

export function matchesPattern(pattern, url) {
  const [, wildcard, host, port] = PATTERN.exec(pattern);
  if (port ? port !== portOf(url) : url.port) return false;
  return wildcard ? hostnameOf(url).endsWith(`.${host}`) : hostnameOf(url) === host;
}

export const isAllowlisted = (patterns, url) =>
  isWebUrl(url) && patterns.some((pattern) => matchesPattern(pattern, url));

/** The web address that someone means, with or without its scheme and in full-width letters too, or null. */
export function parseTypedAddress(typed) {
  const [, start, rest] = /^((?:[^/／?#]*[:：][/／]{2})?[^/／?#]*[/／]?)(.*)$/s.exec(typed.trim());
  // Only the host is folded: full-width letters in a path name another page.
  const folded = start.normalize('NFKC').toLowerCase();
  // The phone's URL parser does not encode international names by itself.
  const address = folded.replace(/[^/:@]+/g, punycode.toASCII) + rest;
  const hasScheme = /^(tel|sms):|^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i.test(address);
  const url = parseUrl(hasScheme ? address : `https://${address}`);
  return isWebUrl(url) ? url : null;
}
