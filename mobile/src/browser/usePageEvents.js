import { parseUrl } from '@inro/rules/hosts.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToast } from '../components/Toast.js';
import { usePolicy, useRuntime } from '../session/context.js';
import { judgeNavigation, realAddressOf } from './navigation.js';
import { useOpenLink } from './useOpenLink.js';
import { useLimitNotice, useTabsStore } from './useTabs.js';

// Any frame can send a message, so one may cause a notice and nothing more.
const messageSchema = z.object({
  type: z.enum(['failure', 'formRefused', 'frameRefused', 'upload']),
  url: z.string(),
  reason: z.enum(['site_not_permitted', 'sign_on', 'not_connected', 'certificate', 'unreachable', 'closed']).optional(),
  address: z.string().optional(),
});

function readMessage(text) {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

/** The handlers for one tab's web view. */
export function usePageEvents(id, sites, source) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const policy = usePolicy();
  const store = useTabsStore();
  const toast = useToast();
  const openLink = useOpenLink();
  const explainLimit = useLimitNotice();
  const { update, load, close, openPopUp } = store.getState();

  const current = () => store.getState().tabs.find((tab) => tab.id === id) ?? {};
  const hasProviderPass = Boolean(source?.url?.startsWith(`${sites.serverOrigin}/`) || current().hasProviderPass);
  const judge = (url) => judgeNavigation({ policy, sites, hasProviderPass }, url);
  const fail = (failure) => update(id, { failure, progress: 1 });

  function onRequest({ url, isTopFrame = true }) {
    const { verdict, address } = judge(url);
    if (verdict === 'allow') return true;
    if (!isTopFrame) {
      const host = parseUrl(address)?.host;
      if (verdict === 'refuse') toast({ icon: 'cancel', message: t('browser.hostNotPermitted', { host }) });
    } else if (verdict === 'refuse') fail({ reason: 'site_not_permitted', address });
    else if (verdict === 'signOn') load(id, address);
    else {
      if (!current().hasPage) close(id);
      openLink(address);
    }
    return false;
  }

  /** `url` is the page that failed, and now fills the web view. */
  function onFailure({ url, reason, address }) {
    const isRefused = judge(url).verdict === 'refuse';
    const known =
      parseUrl(address)?.href ?? realAddressOf(sites, url) ?? current().wanted?.address ?? current().address;
    fail({ url, reason: isRefused ? 'site_not_permitted' : reason, address: known });
  }

  const onUpload = () => toast({ icon: 'upload-off-outline', message: t('browser.uploadBlocked') });

  return {
    onRequest,
    onUpload,
    onFailure,
    onState({ url, ...state }) {
      const tab = current();
      const address = realAddressOf(sites, url);
      const hasMovedOn = address && url !== tab.url && url !== tab.failure?.url;
      update(id, { ...state, url, ...(address && { address, hasPage: true }), ...(hasMovedOn && { failure: null }) });
    },
    onMessage(text) {
      const { type, url, reason = 'unreachable', address } = readMessage(text);
      if (type === 'upload') onUpload();
      else if (type === 'failure' && reason === 'closed') session.recheck();
      else if (type === 'failure' && url === current().url) onFailure({ url, reason, address });
      else if (type?.endsWith('Refused') && judge(url).verdict === 'refuse') {
        onRequest({ url, isTopFrame: type === 'formRefused' });
      }
    },
    onOpenWindow: (windowKey) => explainLimit(openPopUp(id, { windowKey, hasProviderPass })),
    onCloseWindow: () => close(id),
    onDownload() {
      if (!current().hasPage) close(id);
      toast({ icon: 'download-off-outline', message: t('browser.downloadBlocked') });
    },
  };
}
