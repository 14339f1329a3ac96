import { accountCheck, cardDav } from '../dav/index.js';
import { findCallers, suggestContacts } from './listing.js';
import { contactPictures } from './pictures.js';
import { routes } from './routes.js';

export const contactsDomain = {
  routes,
  accountChecks: [accountCheck(cardDav)],
  fileSources: [contactPictures],
  callerSources: [findCallers],
  suggestionSources: [suggestContacts],
};
