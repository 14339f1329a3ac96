import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks.js';
import { listEntries } from '../../api/viewer.js';
import { QueryList } from '../../components/QueryList.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { FileRow } from '../../files/FileRow.js';
import { openInViewer } from '../../files/openInViewer.js';

export function Entries({ job }) {
  const { t } = useTranslation();
  const { q, field } = useSearch();
  const query = useApiList(
    ['viewer', 'entries'],
    listEntries,
    { id: job.id, q },
    { placeholderData: keepPreviousData },
  );
  return (
    <>
      <SearchField placeholder={t('files.filter')} {...field} />
      <QueryList
        query={query}
        filtered={q !== ''}
        empty={{ icon: 'folder-zip-outline', title: t('viewer.emptyArchive'), hint: t('viewer.emptyArchiveHint') }}
        renderRow={(file) => <FileRow file={file} onPress={() => openInViewer(file)} />}
      />
    </>
  );
}
