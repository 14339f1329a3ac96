import { useTranslation } from 'react-i18next';
import { useOnline, useSession } from '../session/context.js';
import { useClosing } from '../session/useClosing.js';
import { Banner } from './Banner.js';

const WARNING_MINUTES = 10;

export function StatusBanners() {
  const { t } = useTranslation();
  const online = useOnline();
  const working = useSession((state) => state.status === 'active');
  const { minutes } = useClosing();
  return (
    <>
      {!online && (
        <Banner inset icon="cloud-off-outline" message={t(working ? 'policy.offline' : 'policy.needsNetwork')} />
      )}
      {minutes <= WARNING_MINUTES && (
        <Banner inset icon="clock-alert-outline" message={t('policy.closingSoon', { count: Math.max(1, minutes) })} />
      )}
    </>
  );
}
