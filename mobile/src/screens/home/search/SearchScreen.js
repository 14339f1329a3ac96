import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header.js';
import { Screen, ScrollBody } from '../../../components/Screen.js';
import { SearchField, useSearch } from '../../../components/SearchField.js';
import { StateMessage } from '../../../components/StateMessage.js';
import { SearchResults } from './SearchResults.js';

export function SearchScreen() {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const [only, setOnly] = useState(null);
  return (
    <Screen header={<Header title={t('common.search')} />}>
      <SearchField autoFocus placeholder={t('home.search.placeholder')} {...field} />
      {q ? (
        <SearchResults q={q} only={only} onOnly={setOnly} />
      ) : (
        <ScrollBody contentStyle={{ flexGrow: 0 }}>
          <StateMessage icon="magnify" title={t('home.search.title')} hint={t('home.search.hint')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
