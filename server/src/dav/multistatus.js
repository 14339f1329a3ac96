import { limits } from '@inro/rules/limits.js';
import { Parser } from 'htmlparser2';
import { Problem } from '../platform/problem.js';

// An item over the limit is passed over and reported. An answer that runs on far beyond it is given up.
const RUNAWAY_LENGTH = 5 * limits.davItemBytes;

export const childrenNamed = (element, name) => element?.children.filter((child) => child.name === name) ?? [];
export const hasChild = (element, name) => childrenNamed(element, name).length > 0;
export const textOf = (element) => element?.text.trim() || undefined;
export const hrefsOf = (element) => childrenNamed(element, 'href').map(textOf).filter(Boolean);

const statusOf = (element) => / (\d{3})\b/.exec(childrenNamed(element, 'status')[0]?.text)?.[1];

function toResource(response, baseUrl) {
  // This is how a server says that it has cut the list short.
  if (statusOf(response) === '507') throw new Problem('connector_refused');
  const props = childrenNamed(response, 'propstat')
    .filter((propstat) => statusOf(propstat) === '200')
    .flatMap((propstat) => childrenNamed(propstat, 'prop')[0]?.children ?? []);
  return {
    url: new URL(hrefsOf(response)[0], baseUrl).href,
    props: Object.fromEntries(props.map((prop) => [prop.name, prop])),
  };
}

function createParser(onResponse) {
  const open = [{ text: '', children: [] }];
  const handlers = {
    onopentag: (tag, attributes) =>
      open.push({ name: tag.slice(tag.indexOf(':') + 1), attributes, text: '', children: [] }),
    ontext(text) {
      const element = open.at(-1);
      if (element.text.length <= limits.davItemBytes) element.text += text;
    },
    onclosetag() {
      const element = open.pop();
      if (element.name === 'response') onResponse(element);
      else open.at(-1).children.push(element);
    },
  };
  const parser = new Parser(handlers, { xmlMode: true });
  return { write: (text) => parser.write(text), isComplete: () => hasChild(open[0], 'multistatus') };
}

/** Each `{url, props}` of a WebDAV answer as it arrives, so that a large address book is never in memory whole. */
export async function* readMultistatus(response) {
  const arrived = [];
  const parser = createParser((element) => arrived.push(toResource(element, response.url)));
  const decoder = new TextDecoder();
  let count = 0;
  let unfinishedLength = 0;
  try {
    for await (const chunk of response.body) {
      parser.write(decoder.decode(chunk, { stream: true }));
      count += arrived.length;
      unfinishedLength = arrived.length ? 0 : unfinishedLength + chunk.length;
      if (count > limits.davItems) throw new Problem('limit_reached', { message: `Over ${limits.davItems} items.` });
      if (unfinishedLength > RUNAWAY_LENGTH) throw new Error('The answer does not end');
      yield* arrived.splice(0);
    }
    if (!parser.isComplete()) throw new Error('The answer breaks off');
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('connector_unavailable', { cause: error });
  }
}
