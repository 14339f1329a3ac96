import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPeople } from '../../api/directory.js';
import { useApiList } from '../../api/hooks.js';
import { Banner } from '../../components/Banner.js';
import { QueryList } from '../../components/QueryList.js';
import { PersonRow } from '../../directory/PersonRow.js';
import { isEveryone } from '../../directory/useDirectoryFilter.js';
import { useOnline } from '../../session/context.js';

/** Matches within the filter. One search can look past it, without changing it. */
export function SearchResults({ q, filter, status }) {
  const { t } = useTranslation();
  const [isWidened, setWidened] = useState(false);
  // Offline, the last search's results would pass for this one's.
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  const input = { ...(!isWidened && filter), q, status };
  const query = useApiList(['directory', 'people'], fetchPeople, input, { placeholderData });
  return (
    <>
      {!isEveryone(filter) && (
        <Banner
          inset
          kind="info"
          message={t(isWidened ? 'directory.searchingEveryone' : 'directory.searchingFilter')}
          action={{
            label: t(isWidened ? 'common.undo' : 'directory.searchEveryone'),
            onPress: () => setWidened(!isWidened),
          }}
        />
      )}
      <QueryList query={query} filtered renderRow={(person) => <PersonRow person={person} withUnit />} />
    </>
  );
}
