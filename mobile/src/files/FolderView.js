import { fileSorts } from '@inro/rules/files.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../components/Chip.js';
import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { QueryList } from '../components/QueryList.js';
import { SearchField } from '../components/SearchField.js';
import { makeStyles } from '../theme/index.js';
import { Breadcrumbs } from './Breadcrumbs.js';
import { FileRow } from './FileRow.js';

const SORT_ICONS = { name: 'sort-alphabetical-ascending', newest: 'clock-outline', largest: 'sort-descending' };

/** Draws a `useFolder()`. Files that `canChoose` refuses are dimmed. */
export function FolderView({ folder, onChoose, canChoose = () => true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sorting, setSorting] = useState(false);
  return (
    <>
      <SearchField placeholder={t('files.filter')} {...folder.search.field} style={styles.search} />
      <View style={styles.bar}>
        <Breadcrumbs trail={folder.trail} onOpen={folder.open} />
        <Chip opens icon="sort" label={t(`files.sorts.${folder.sort}`)} onPress={() => setSorting(true)} />
      </View>
      <QueryList
        key={folder.trail.at(-1).id}
        query={folder.query}
        filtered={folder.search.q !== ''}
        empty={{ icon: 'folder-open-outline', title: t('files.empty'), hint: t('files.emptyHint') }}
        renderRow={(file) => (
          <FileRow
            file={file}
            disabled={!file.isFolder && !canChoose(file)}
            onPress={() => (file.isFolder ? folder.open(file) : onChoose(file))}
          />
        )}
      />
      {sorting && (
        <ChoiceSheet
          title={t('files.sortBy')}
          choices={fileSorts.map((value) => ({ value, icon: SORT_ICONS[value], label: t(`files.sorts.${value}`) }))}
          value={folder.sort}
          onChoose={folder.setSort}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { marginBottom: 4 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, marginHorizontal: space.gutter, marginBottom: 4 },
}));
