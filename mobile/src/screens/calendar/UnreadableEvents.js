import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';

export function UnreadableEvents({ count }) {
  const { t } = useTranslation();
  return count > 0 && <Banner inset icon="calendar-alert" message={t('calendar.unreadable', { count })} />;
}
