import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header.js';
import { QueryList } from '../../components/QueryList.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { isEveryone, useDirectoryFilter } from '../../directory/useDirectoryFilter.js';
import { FilterChips } from './FilterChips.js';
import { SearchResults } from './SearchResults.js';
import { TreeRow } from './TreeRow.js';
import { useTree } from './useTree.js';

export function DirectoryScreen() {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const { filter, unit, pendingQuery } = useDirectoryFilter();
  const [status, setStatus] = useState('active');
  const tree = useTree({ ...filter, status }, !pendingQuery);
  const subtitle =
    tree.headCount !== undefined &&
    t(unit ? 'directory.peopleIn' : 'directory.people', { count: tree.headCount, unit: unit?.name });

  function renderPeople() {
    if (pendingQuery) return <QueryView query={pendingQuery} />;
    if (q) return <SearchResults key={JSON.stringify(filter)} q={q} filter={filter} status={status} />;
    return (
      <QueryList
        key={JSON.stringify([filter, status])}
        query={tree.query}
        items={tree.rows}
        getItemType={(row) => row.kind}
        renderRow={(row) => <TreeRow row={row} />}
        filtered={!isEveryone(filter) || status === 'left'}
        empty={{ icon: 'sitemap-outline', title: t('directory.empty'), hint: t('directory.emptyHint') }}
      />
    );
  }

  return (
    <Screen header={<Header title={t('common.places.directory')} subtitle={subtitle} />}>
      <SearchField placeholder={t('directory.search')} {...field} />
      <FilterChips status={status} onStatus={setStatus} />
      {renderPeople()}
    </Screen>
  );
}
