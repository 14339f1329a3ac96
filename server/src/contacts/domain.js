import { findCallers, suggestContacts } from './listing.js';
import { contactPictures } from './pictures.js';
import { routes } from './routes.js';

export const contactsDomain = {
  routes,
  fileSources: [contactPictures],
  callerSources: [findCallers],
  suggestionSources: [suggestContacts],
};
