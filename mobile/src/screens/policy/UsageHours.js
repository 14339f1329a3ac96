import { limitsHours, wallDate } from '@inro/rules/usageHours.js';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../i18n/useFormat.js';
import { WeekChart } from './WeekChart.js';

export function UsageHours({ policy, hours }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wallNow = hours.serverNow() + hours.zoneOffsetMs;
  const comingDates = policy.closedDates.filter((date) => date >= wallDate(wallNow)).sort();
  return (
    <>
      <SectionTitle>{t('policy.fields.usageWindows')}</SectionTitle>
      {limitsHours(policy) ? (
        <WeekChart policy={policy} wallNow={wallNow} />
      ) : (
        <Card>
          <Row icon="hours-24" tint="blue" title={t('policy.hours.noLimit')} subtitle={t('policy.hours.noLimitHint')} />
        </Card>
      )}
      {comingDates.length > 0 && (
        <Card>
          <Row
            icon="calendar-remove-outline"
            tint="rose"
            title={t('policy.fields.closedDates')}
            subtitle={comingDates.map((date) => format.shortDate(parseISO(date))).join(t('policy.comma'))}
          />
        </Card>
      )}
    </>
  );
}
