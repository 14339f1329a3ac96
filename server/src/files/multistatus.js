import { Parser } from 'htmlparser2';
import { Problem } from '../platform/problem.js';

/**
 * Each `response` of a WebDAV answer, as a Map from the names of its elements to their text. It is parsed as it
 * arrives, because building the tree of a large folder would hold up every other request for a second.
 */
export async function readMultistatus(chunks) {
  const responses = [];
  let [elements, text, complete] = [new Map(), '', false];

  function onclosetag(tag, isImplied) {
    const name = tag.slice(tag.indexOf(':') + 1);
    elements.set(name, text.trim());
    text = '';
    if (name === 'multistatus') complete = !isImplied;
    if (name !== 'response') return;
    responses.push(elements);
    elements = new Map();
  }

  const parser = new Parser({ ontext: (more) => (text += more), onclosetag }, { xmlMode: true });
  const decoder = new TextDecoder();
  for await (const chunk of chunks) parser.write(decoder.decode(chunk, { stream: true }));
  parser.end();
  if (!complete) throw new Problem('connector_unavailable');
  return responses;
}
