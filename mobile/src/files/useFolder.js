import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listFolder } from '../api/files.js';
import { useApiList } from '../api/hooks.js';
import { useSearch } from '../components/SearchField.js';

/** Walking through company storage: the open folder's `query`, its `trail`, and its filter and order. */
export function useFolder() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState([]);
  const [sort, setSort] = useState('name');
  const search = useSearch();
  const folderId = opened.at(-1)?.id;
  const query = useApiList(
    ['files'],
    listFolder,
    { folder: folderId, q: search.q, sort },
    // The rows stay while a new filter or order loads, but never under another folder's name.
    { placeholderData: (rows, last) => (last?.queryKey.at(-1).folder === folderId ? rows : undefined) },
  );
  const trail = [{ name: t('files.top') }, ...opened];

  function open({ id, name }) {
    const depth = trail.findIndex((step) => step.id === id);
    setOpened(depth < 0 ? [...opened, { id, name }] : opened.slice(0, depth));
    search.field.onChangeText('');
  }

  return { query, trail, open, goUp: opened.length > 0 ? () => open(trail.at(-2)) : undefined, search, sort, setSort };
}
