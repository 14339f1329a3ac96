import { enabledConnectors } from '@inro/rules/connectors.js';
import { dialAddress } from '@inro/rules/phones.js';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast.js';
import { useDevice, usePolicy, useSession } from '../session/context.js';

/** Gives `dial(number)`, which hands the phone's dialler that number alone, behind the company's prefix if any. */
export function useDial() {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const region = useSession((state) => state.tenant?.region);
  const [connector] = enabledConnectors(usePolicy(), 'phone');
  return (number) =>
    device
      .dial(dialAddress(number, region, connector?.baseUrl))
      .catch(() => toast({ icon: 'phone-off-outline', message: t('calls.cannotDial') }));
}
