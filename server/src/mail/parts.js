import { simpleParser } from 'mailparser';
import { extension } from 'mime-types';

const ATTACHED_MAIL = 'message/rfc822';
const MACHINE_PARTS = /^(message\/(?!rfc822)|text\/rfc822-headers|application\/(x-)?(pkcs7|pgp)-signature)/;
// 76 characters and a line end carry 57 bytes.
const BASE64_YIELD = 57 / 78;

// imapflow leaves out a structure that is too large to read.
const NO_PARTS = { type: 'multipart/mixed' };

const isMultipart = (node) => node.type.startsWith('multipart/');

export const givenNameOf = (node) => node.dispositionParameters?.filename ?? node.parameters?.name;

const isBody = (node) =>
  ['text/plain', 'text/html'].includes(node.type) && node.disposition !== 'attachment' && !givenNameOf(node);

export const isAttachedMail = (node) => node.type === ATTACHED_MAIL;

/** A mail's tree of parts. IMAP numbers a lone body as if it were the first part; `within` is an attached mail's. */
export const treeOf = (root = NO_PARTS, within) =>
  isMultipart(root) ? root : { ...root, part: within ? `${within}.1` : '1' };

export const treeOfAttached = (node) => treeOf(node.childNodes[0], node.part);

/** The parts that make up the text, in order, taking the `preferred` type wherever there is a choice. */
export function bodiesOf(node, preferred) {
  if (!isMultipart(node)) return isBody(node) ? [node] : [];
  const groups = (node.childNodes ?? []).map((child) => bodiesOf(child, preferred)).filter((group) => group.length);
  if (node.type !== 'multipart/alternative') return groups.flat();
  return groups.find((group) => group.some(({ type, size }) => type === preferred && size > 4)) ?? groups.at(-1) ?? [];
}

/** Every other part that a person might open. `decorates` marks images that the text is likely to embed. */
export function filesOf(node, parent) {
  if (isMultipart(node)) return (node.childNodes ?? []).flatMap((child) => filesOf(child, node));
  const repeatsTheText = parent?.type === 'multipart/alternative' && !givenNameOf(node);
  if (isBody(node) || repeatsTheText || MACHINE_PARTS.test(node.type)) return [];
  return [{ ...node, decorates: parent?.type === 'multipart/related' && node.type.startsWith('image/') }];
}

/** The file with this part number, also inside attached mails. */
export function findFile(tree, part) {
  const file = filesOf(tree).find((node) => part === node.part || part.startsWith(`${node.part}.`));
  if (!file || file.part === part) return file;
  return file.childNodes?.length ? findFile(treeOfAttached(file), part) : undefined;
}

export function describeFile(node) {
  const unnamed = `${node.envelope?.subject || 'attachment'}.${extension(node.type) || 'bin'}`;
  const size = node.encoding === 'base64' ? Math.floor(node.size * BASE64_YIELD) : node.size;
  return { name: givenNameOf(node) || unnamed, mime: node.type, size: size || 0 };
}

/** `{text, textAsHtml}` for a plain part and `{html}` for an HTML one, from its bytes as they travelled. */
export function decodeBody({ type, parameters = {}, encoding = '8bit' }, bytes, options) {
  const { charset = 'utf-8', format = 'fixed', delsp = 'no' } = parameters;
  const head = [
    `Content-Type: ${type}; charset="${charset}"; format="${format}"; delsp="${delsp}"`,
    `Content-Transfer-Encoding: ${encoding}`,
  ];
  const source = Buffer.concat([Buffer.from(`${head.join('\r\n')}\r\n\r\n`), bytes || Buffer.alloc(0)]);
  return simpleParser(source, { skipHtmlToText: true, skipImageLinks: true, ...options });
}
