import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks.js';
import { listNotices } from '../../api/policy.js';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../i18n/useFormat.js';
import { FINDING_LOOKS } from './findings.js';
import { ShortList } from './ShortList.js';

export function Notices() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiList(['policy', 'notices'], listNotices, undefined, { staleTime: 0 });
  return (
    <ShortList
      title={t('policy.notices.title')}
      query={query}
      empty={<Row icon="check" tint="teal" title={t('policy.notices.none')} subtitle={t('policy.notices.noneHint')} />}
      renderRow={({ userId, displayName, finding, packages, reportedAt }) => (
        <Row
          key={`${userId} ${finding}`}
          {...FINDING_LOOKS[finding]}
          title={displayName}
          subtitle={t(`policy.notices.${finding}`, { names: packages.join(t('policy.comma')) })}
          value={format.recent(reportedAt)}
        />
      )}
    />
  );
}
