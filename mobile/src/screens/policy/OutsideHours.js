import { isOpen, nextOpening } from '@inro/rules/usageHours.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useSession } from '../../session/context.js';
import { useNow } from '../../session/useNow.js';
import { HeldLayout } from './HeldLayout.js';
import { WeekChart } from './WeekChart.js';

const NEAR_DAYS = ['today', 'tomorrow'];
const NOTICEABLE_DRIFT_MS = 120_000;

export function OutsideHours() {
  const { t } = useTranslation();
  const format = useFormat();
  const { hours, policy, tenant } = useSession((state) => state);
  const phoneNow = useNow();
  const layout = { icon: 'weather-night', title: t('policy.hours.outside') };
  // The server's refusal can arrive a moment before the hours that explain it.
  if (!hours?.periods) return <HeldLayout {...layout} />;

  const serverNow = hours.serverNow();
  const now = isOpen(hours.periods, phoneNow) ? serverNow : phoneNow;
  const opening = nextOpening(hours.periods, now);
  const when =
    opening &&
    t(`policy.hours.${NEAR_DAYS[differenceInCalendarDays(opening, now)] ?? 'later'}`, {
      date: format.longDate(opening),
      time: format.time(opening),
    });

  return (
    <HeldLayout
      {...layout}
      hint={t(opening ? 'policy.hours.opensAgain' : 'policy.hours.noOpening', { company: tenant.name })}
      emphasis={when}
    >
      {Math.abs(serverNow - phoneNow) > NOTICEABLE_DRIFT_MS && (
        <Banner icon="clock-alert-outline" message={t('policy.hours.wrongClock')} />
      )}
      <WeekChart policy={policy} wallNow={now + hours.zoneOffsetMs} />
    </HeldLayout>
  );
}
