export { SEPARATOR, splitId } from './ids.js';
export { collectionsOf, createItem, orUnreadable, withItem } from './items.js';
export { accountCheck } from './links.js';
export { hasChild, readMultistatus, textOf } from './multistatus.js';
export { inOrder, readPage } from './pages.js';
export { calDav, cardDav } from './protocols.js';
export { readItems } from './snapshots.js';
