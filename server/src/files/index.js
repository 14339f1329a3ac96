export { readBlob, writeBlob } from './blobs.js';
export { fileIdOf, openFile, openToView, toFileItem } from './items.js';
export { byName, pageOfFiles } from './listing.js';
export { cleanImage, destroyCopy, keepCopy, openCopy, storeFile } from './stored.js';
