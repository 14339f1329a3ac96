import { mailFilters } from '@inro/rules/mail.js';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks.js';
import { listMail } from '../../api/mail.js';
import { Chip, ChipRow } from '../../components/Chip.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField, useSearch } from '../../components/SearchField.js';
import { mailKeys } from '../../mail/queryKeys.js';
import { useWorkspace } from '../../session/context.js';
import { MailboxHeader } from './MailboxHeader.js';
import { MailboxRow } from './MailboxRow.js';
import { MailMenu } from './MailMenu.js';
import { INBOX, useFolders } from './useFolders.js';

// The server pages by when a mail entered the folder, which would put one that Undo brought back on top.
const newestFirst = (a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt);

export function MailListScreen() {
  const { t } = useTranslation();
  const { queryClient } = useWorkspace();
  const { folders, folderWithId } = useFolders();
  const { q, field } = useSearch();
  const [folderId, setFolderId] = useState(INBOX.id);
  const [filter, setFilter] = useState();
  const [menuFor, setMenuFor] = useState(null);

  const folder = folderWithId(folderId) ?? folders[0];
  const list = useApiList(mailKeys.lists, listMail, { folder: folder.id, q, filter });
  const items = useMemo(() => [...list.items].sort(newestFirst), [list.items]);

  const recount = useCallback(
    () => void queryClient.refetchQueries({ queryKey: mailKeys.counts }, { cancelRefetch: false }),
    [queryClient],
  );
  useFocusEffect(recount);
  function refetch() {
    recount();
    return list.refetch();
  }

  return (
    <Screen header={<MailboxHeader folder={folder} onChoose={({ id }) => setFolderId(id)} />}>
      {list.error?.code !== 'connector_not_connected' && (
        <>
          <SearchField placeholder={t('mail.search')} {...field} />
          <ChipRow>
            {[undefined, ...mailFilters].map((name) => (
              <Chip
                key={name ?? 'all'}
                label={t(`mail.filters.${name ?? 'all'}`)}
                selected={name === filter}
                onPress={() => setFilter(name === filter ? undefined : name)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <QueryList
        key={[folder.id, filter, q].join()}
        query={{ ...list, refetch }}
        items={items}
        filtered={Boolean(q || filter)}
        empty={{ icon: folder.icon, title: t('mail.emptyTitle'), hint: t('mail.emptyHint') }}
        renderRow={(mail) => <MailboxRow mail={mail} role={folder.role} onMenu={setMenuFor} />}
      />
      {menuFor && <MailMenu mail={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
