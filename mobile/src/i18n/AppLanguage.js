import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import { useDevice, useSession } from '../session/context.js';
import * as en from './en/index.js';
import * as ja from './ja/index.js';

function translator(lng, translation) {
  const instance = createInstance();
  // React escapes what it shows, so escaping here would do it twice.
  instance.init({
    lng,
    resources: { [lng]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

const translators = { en: translator('en', en), ja: translator('ja', ja) };

export const translatorFor = (chosen, system) => translators[chosen] ?? translators[system] ?? translators.en;

export function AppLanguage({ children }) {
  const chosen = useSession((state) => state.user?.preferences.language);
  const { language } = useDevice();
  return <I18nextProvider i18n={translatorFor(chosen, language)}>{children}</I18nextProvider>;
}
