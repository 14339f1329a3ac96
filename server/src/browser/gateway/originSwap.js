import { portOf } from '@inro/rules/hosts.js';

const plain = (text) => text;
const escaping = (slash, colon) => (text) => text.replaceAll('/', slash).replaceAll(':', colon);

// As JSON encoders and HTML templates write an address.
const ESCAPES = [
  plain,
  escaping('\\/', ':'),
  escaping('\\u002F', ':'),
  escaping('&#x2F;', ':'),
  escaping('&#x2F;', '&#x3A;'),
];

const anyOf = (texts) => [...new Set(texts)].map((text) => text.replace(/[^\w-]/g, '\\$&')).join('|');

/** `[written, replacement]` for each way to write the origin `from`. Later entries win. */
function spellings(from, to) {
  const socketOrigin = to.origin.replace('http', 'ws');
  // An app behind its own TLS proxy often names itself with the other scheme.
  const loose = [
    [`http://${from.host}`, to.origin],
    [`https://${from.host}`, to.origin],
    [`ws://${from.host}`, socketOrigin],
    [`wss://${from.host}`, socketOrigin],
    [`//${from.host}`, `//${to.host}`],
  ];
  const exact = [
    [`${from.protocol}//${from.hostname}:${portOf(from)}`, to.origin],
    [from.origin, to.origin],
  ];
  return { loose, exact };
}

/**
 * A function that replaces each pair's first origin by its second wherever text holds it as part of an address.
 * Addresses inside a query are left alone unless `percentEncoded`, because other sites must get the real ones.
 */
export function createOriginSwap(pairs, { percentEncoded } = {}) {
  if (pairs.length === 0) return plain;
  const urls = pairs.map((pair) => pair.map((origin) => new URL(origin)));
  const all = urls.map(([from, to]) => spellings(from, to));
  const encodings = percentEncoded ? [...ESCAPES, encodeURIComponent] : ESCAPES;
  const replacements = new Map(
    [...all.flatMap(({ loose }) => loose), ...all.flatMap(({ exact }) => exact)].flatMap(([written, replacement]) =>
      encodings.map((encode) => [encode(written).toLowerCase(), encode(replacement)]),
    ),
  );

  // The search starts from the host name and looks back, which lets the engine skip through the text.
  const names = anyOf(urls.map(([from]) => from.hostname));
  const [colon, slashes] = [':', '//'].map((text) => `(?:${anyOf(encodings.map((encode) => encode(text)))})`);
  const pattern = new RegExp(
    String.raw`(${names})(?<=((?:(?:http|ws)s?${colon})?${slashes})\1)(?:${colon}\d+)?(?![\w@-]|\.\w)`,
    'gi',
  );

  return (text) => {
    let swapped = '';
    let copied = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const start = match.index - match[2].length;
      const replacement = replacements.get(text.slice(start, pattern.lastIndex).toLowerCase());
      if (!replacement) continue;
      swapped += text.slice(copied, start) + replacement;
      copied = pattern.lastIndex;
    }
    return swapped + text.slice(copied);
  };
}
