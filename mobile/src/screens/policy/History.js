import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { ShortList } from './ShortList.js';

function summarise(t, { version, restoredFrom, changes }) {
  if (version === 1) return t('policy.history.first');
  if (restoredFrom) return t('policy.history.restored', { version: restoredFrom });
  const names = new Set(changes.map(({ field }) => t(`policy.fields.${field.split('.')[0]}`)));
  return [...names].join(t('policy.comma')) || t('policy.history.unchanged');
}

export function History({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ShortList
      title={t('policy.history.title')}
      query={query}
      renderRow={(entry) => (
        <Row
          key={entry.version}
          title={t('policy.admin.version', { version: entry.version })}
          subtitle={summarise(t, entry)}
        >
          <Text variant="meta" tone="secondary">
            {`${entry.author?.displayName ?? t('policy.history.provider')} · ${format.dateTime(entry.createdAt)}`}
          </Text>
        </Row>
      )}
    />
  );
}
