import { enabledConnectors } from '@inro/rules/connectors.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useChatUnread } from '../chat/useChatUnread.js';
import { useMailUnread } from '../mail/useMailUnread.js';
import { usePolicy } from '../session/context.js';

const withConnector = (type) => (policy) => enabledConnectors(policy, type).length > 0;
const withFeature = (feature) => (policy) => policy.features[feature];

/** Each name is also a route in app/(signed-in)/(places). */
export const places = [
  { name: 'mail', icon: 'email-outline', tint: 'blue', isOffered: withConnector('mail') },
  { name: 'calendar', icon: 'calendar-month-outline', tint: 'rose', isOffered: withConnector('calendar') },
  { name: 'contacts', icon: 'card-account-phone-outline', tint: 'orange', isOffered: withConnector('contacts') },
  { name: 'directory', icon: 'sitemap-outline', tint: 'violet', isOffered: withFeature('directory') },
  { name: 'chat', icon: 'chat-outline', tint: 'teal', isOffered: withFeature('chat') },
  { name: 'files', icon: 'folder-outline', tint: 'orange', isOffered: withConnector('storage') },
  { name: 'browser', icon: 'web', tint: 'blue', isOffered: withFeature('browser') },
  { name: 'settings', icon: 'cog-outline', tint: 'steel', isOffered: () => true },
];

/** The places that the policy offers, each with its `href`, `title`, `unread` count and spoken `label`. */
export function usePlaces() {
  const { t } = useTranslation();
  const policy = usePolicy();
  const counts = { mail: useMailUnread(), chat: useChatUnread() };
  return places
    .filter((place) => place.isOffered(policy))
    .map((place) => {
      const title = t(`common.places.${place.name}`);
      const unread = counts[place.name];
      const label = unread ? t('common.withUnread', { name: title, count: unread }) : title;
      return { ...place, href: `/${place.name}`, title, unread, label };
    });
}

/** Home in the shape of a place. */
export function useHome() {
  const title = useTranslation().t('common.places.home');
  return { name: 'index', icon: 'home-outline', tint: 'blue', href: '/', title, label: title };
}

/** Shows a place, closing any detail screens above it. */
export const goToPlace = (href) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));
