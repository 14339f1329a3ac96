import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { useSession } from '../../session/context.js';
import { AppListFailure } from './AppListFailure.js';
import { HeldLayout } from './HeldLayout.js';
import { Locked } from './Locked.js';
import { OutsideHours } from './OutsideHours.js';

function ContractInactive() {
  const { t } = useTranslation();
  return (
    <HeldLayout
      failed
      icon="file-document-remove-outline"
      title={t('policy.held.contract_inactive.title')}
      hint={t('policy.held.contract_inactive.hint')}
    />
  );
}

function NotChecked({ reason }) {
  const { t } = useTranslation();
  const offline = reason === 'unreachable';
  return (
    <HeldLayout
      icon={offline ? 'cloud-off-outline' : 'cloud-alert-outline'}
      title={t('policy.held.notChecked.title')}
      hint={offline ? t('policy.held.notChecked.hint') : describeError(t, { code: reason })}
    />
  );
}

const VARIANTS = {
  locked: Locked,
  outside_usage_hours: OutsideHours,
  contract_inactive: ContractInactive,
  app_blocked: AppListFailure,
  app_missing: AppListFailure,
  app_check_failed: AppListFailure,
};

/** Blocked and Locked: why the person cannot go on, and what to do about it. */
export function HeldScreen() {
  const reason = useSession((state) => state.status === 'held' && state.reason);
  const Variant = VARIANTS[reason] ?? NotChecked;
  return reason !== false && <Variant key={reason} reason={reason} />;
}
