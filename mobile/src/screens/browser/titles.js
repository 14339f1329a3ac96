import { parseUrl } from '@inro/rules/hosts.js';

export const titleOf = (t, { title, address }) => title || parseUrl(address)?.hostname || t('browser.untitled');
