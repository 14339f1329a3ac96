import { foldForSearch } from '@inro/rules/search.js';

// Only ASCII, because Japanese runs on after an address without a space.
const WEB_ADDRESS = String.raw`(?:https?://|www\.)(?:[!#-'*-;=?-~]|\([!#-'*-~]*\))*(?:[\w/=#%&~+-]|\([!#-'*-~]*\))`;
const EMAIL = String.raw`[\w.+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+`;
// A mention keeps a full name together with no-break spaces.
const NAME = String.raw`[^ \n\t\u3000@,.:;!?()、。！？（）]`;
const PIECES = new RegExp(`(${WEB_ADDRESS})|(?:mailto:)?(${EMAIL})|(@${NAME}+)`, 'gi');
const MENTION_BEING_TYPED = new RegExp(String.raw`(?:^|[^\w.+-])[@＠](${NAME}{0,40})$`);

/** A body as pieces `{text, link?, isMention?}`, which joined give the body again. */
export function splitBody(body) {
  const pieces = [];
  let end = 0;
  for (const { 0: text, 1: address, 2: email, 3: mention, index } of body.matchAll(PIECES)) {
    const link = email ? `mailto:${email}` : address;
    pieces.push({ text: body.slice(end, index) }, mention ? { text, isMention: true } : { text, link });
    end = index + text.length;
  }
  return [...pieces, { text: body.slice(end) }].filter(({ text }) => text);
}

/** Whether a body mentions someone by their whole name or one word of it, with or without さん. */
export function mentionsName(body, displayName) {
  const names = [displayName, ...displayName.split(/\s+/)].map(foldForSearch);
  const isOneOfThem = (text) => names.includes(foldForSearch(text.slice(1)).replace(/(さん|様).*$/, ''));
  return splitBody(body).some(({ text, isMention }) => isMention && isOneOfThem(text));
}

/** What has been typed of a name after an @ at the end of `text`, or undefined. */
export const mentionBeingTyped = (text) => MENTION_BEING_TYPED.exec(text)?.[1];

export function completeMention(text, displayName) {
  const start = text.length - mentionBeingTyped(text).length - 1;
  return `${text.slice(0, start)}@${displayName.replace(/\s+/g, '\u00a0')} `;
}
