import { resolveSite } from '@inro/rules/companyApps.js';
import { enabledConnectors } from '@inro/rules/connectors.js';
import { parseTypedAddress } from '@inro/rules/hosts.js';
import { routeOfLink } from '@inro/rules/links.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast.js';
import { useDevice, usePolicy } from '../session/context.js';
import { composeFieldsOf } from './links.js';
import { useOpenTab } from './useTabs.js';

/**
 * Gives `open(link)`, for any link in a message or a page. Inro's own links open their screens, mailto: starts a
 * mail, and a permitted web address opens in the browser. Anything else gets a notice, and nothing leaves the app.
 */
export function useOpenLink() {
  const { t } = useTranslation();
  const { serverUrl } = useDevice();
  const policy = usePolicy();
  const toast = useToast();
  const openTab = useOpenTab();
  const refuse = (key, values) => toast({ icon: 'cancel', message: t(key, values) });

  return (link) => {
    const route = routeOfLink(link, serverUrl);
    if (route) return router.push(route);

    const params = composeFieldsOf(link);
    if (params && enabledConnectors(policy, 'mail').length === 0) return refuse('browser.noMail');
    if (params) return router.push({ pathname: '/mail/compose', params });

    const url = parseTypedAddress(link);
    if (!url) return refuse(/^https?:/i.test(link) ? 'errors.site_not_permitted' : 'browser.otherAppBlocked');
    if (!policy.features.browser) return refuse('errors.feature_disabled');
    const site = resolveSite(policy, url);
    return site ? openTab(site.url.href) : refuse('browser.hostNotPermitted', { host: url.host });
  };
}
