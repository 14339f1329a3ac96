import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { Button } from '../../components/Button.js';
import { Card, SectionTitle } from '../../components/Card.js';
import { Row } from '../../components/Row.js';

const FIRST_ROWS = 3;
const MORE_ROWS = 10;

function Pending({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) return <Row subtitle={t('errors.unreachable')} />;
  if (!query.error) return <Row subtitle={t('common.loading')} />;
  const retry = <Button kind="plain" label={t('common.retry')} onPress={() => query.refetch()} />;
  return <Row subtitle={describeError(t, query.error)} trailing={retry} />;
}

/** A paged list as one section of a longer screen: its first rows, and more on request. */
export function ShortList({ title, query, renderRow, empty }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const { items, data, hasNextPage } = query;

  function showMore() {
    if (shown + MORE_ROWS > items.length && hasNextPage) query.fetchNextPage();
    setShown(Math.min(shown, items.length) + MORE_ROWS);
  }

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {items.slice(0, shown).map(renderRow)}
        {data && items.length === 0 && empty}
        {(!data || query.error) && <Pending query={query} />}
        {(shown < items.length || hasNextPage) && (
          <Row tone="accent" title={t('policy.admin.showMore')} onPress={showMore} />
        )}
      </Card>
    </>
  );
}
