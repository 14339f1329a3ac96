import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { FolderView } from '../../files/FolderView.js';
import { openInViewer } from '../../files/openInViewer.js';
import { useFolder } from '../../files/useFolder.js';
import { useDevice } from '../../session/context.js';

export function FilesScreen() {
  const { t } = useTranslation();
  const { onBack } = useDevice();
  const folder = useFolder();
  const { goUp, trail, query } = folder;
  const count = query.data?.pages[0].total;

  useFocusEffect(useCallback(() => goUp && onBack(goUp), [goUp, onBack]));

  const header = (
    <Header
      title={goUp ? trail.at(-1).name : t('common.places.files')}
      subtitle={count > 0 && t('files.count', { count })}
      onBack={goUp}
    />
  );
  return (
    <Screen header={header}>
      <FolderView folder={folder} onChoose={openInViewer} />
    </Screen>
  );
}
