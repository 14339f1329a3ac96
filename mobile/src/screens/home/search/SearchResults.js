import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { describeError } from '../../../api/errors.js';
import { Banner } from '../../../components/Banner.js';
import { Card, SectionTitle } from '../../../components/Card.js';
import { Chip, ChipRow } from '../../../components/Chip.js';
import { QueryList } from '../../../components/QueryList.js';
import { failureOf } from '../../../components/QueryView.js';
import { Row } from '../../../components/Row.js';
import { ScrollBody } from '../../../components/Screen.js';
import { StateMessage } from '../../../components/StateMessage.js';
import { useSearchSections } from './useSearchSections.js';

const FIRST_RESULTS = 3;

function Section({ name, query, renderRow, onShowAll }) {
  const { t } = useTranslation();
  const failure = failureOf(query);
  return (
    <>
      <SectionTitle>{t(`home.search.sections.${name}`)}</SectionTitle>
      {failure && (
        <Banner
          kind="error"
          message={describeError(t, failure)}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      )}
      {query.items.length > 0 && (
        <Card>
          {query.items.slice(0, FIRST_RESULTS).map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
          {query.items.length > FIRST_RESULTS && (
            <Row chevron tone="accent" title={t(`home.search.all.${name}`)} onPress={onShowAll} />
          )}
        </Card>
      )}
    </>
  );
}

/** The first few results of every kind or, with `only`, all of one kind. */
export function SearchResults({ q, only, onOnly }) {
  const { t } = useTranslation();
  const sections = useSearchSections(q);
  const chosen = sections.find(({ name }) => name === only);
  if (chosen) {
    return (
      <>
        <ChipRow>
          <Chip removable label={t(`home.search.sections.${only}`)} onPress={() => onOnly(null)} />
        </ChipRow>
        <QueryList filtered query={chosen.query} renderRow={chosen.renderRow} />
      </>
    );
  }

  const shown = sections.filter(({ query }) => query.items.length > 0 || failureOf(query));
  const searching = sections.some(({ query }) => query.isLoading);
  return (
    <ScrollBody>
      {shown.map((section) => (
        <Section key={section.name} {...section} onShowAll={() => onOnly(section.name)} />
      ))}
      {searching && <ActivityIndicator aria-label={t('common.loading')} style={{ padding: 24 }} />}
      {!searching && shown.length === 0 && (
        <StateMessage icon="magnify" title={t('common.noMatches')} hint={t('home.search.noMatchesHint')} />
      )}
    </ScrollBody>
  );
}
