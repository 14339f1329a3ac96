import { formatPhone, toE164 } from '@inro/rules/phones.js';
import { Appearance } from 'react-native';
import { initialsOf } from '../components/Avatar.js';
import { translatorFor } from '../i18n/AppLanguage.js';
import { themeFor, tintFor } from '../theme/index.js';

/** The words and colours of the card that the phone draws over an incoming call. */
export function callerCard({ session, device }, { name, company, unit, sharedBy }, number) {
  const { user, tenant } = session.store.getState();
  const { t } = translatorFor(user.preferences.language, device.language);
  const { colors, tints } = themeFor(user.preferences.theme, Appearance.getColorScheme());
  const shownNumber = formatPhone(toE164(number, tenant.region), tenant.region);
  const [title = shownNumber, ...rest] = (name ? [name, company, unit] : [unit, company]).filter(Boolean);
  return {
    initials: initialsOf(title),
    title,
    subtitle: rest.join('\n'),
    footnote: [shownNumber, sharedBy && t('calls.sharedBy', { people: sharedBy })].filter(Boolean).join(' · '),
    closeLabel: t('calls.closeCard'),
    cardColor: colors.card,
    textColor: colors.text,
    secondaryColor: colors.secondary,
    avatarColor: tints[tintFor(title)],
    initialsColor: colors.onFill,
  };
}
