import { useTranslation } from 'react-i18next';
import { useOnline } from '../session/context.js';
import { Banner } from './Banner.js';

export function StatusBanners() {
  const { t } = useTranslation();
  return !useOnline() && <Banner inset icon="cloud-off-outline" message={t('errors.unreachable')} />;
}
