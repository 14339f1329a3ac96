import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { SheetAction } from '../../components/Sheet.js';
import { makeStyles } from '../../theme/index.js';
import { FolderSheet } from './FolderSheet.js';

/** The folder's name, which opens the other folders, and Compose. */
export function MailboxHeader({ folder, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  function editSignature() {
    setChoosing(false);
    router.push('/mail/signature');
  }
  return (
    <Header
      large
      title={folder.title}
      titleLabel={t('mail.changeFolder')}
      subtitle={folder.unread > 0 && t('mail.unreadCount', { count: folder.unread })}
      onTitlePress={() => setChoosing(true)}
    >
      <IconButton filled icon="pencil-outline" label={t('mail.newMail')} onPress={() => router.push('/mail/compose')} />
      {choosing && (
        <FolderSheet
          title={t('mail.folders')}
          currentId={folder.id}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        >
          <View style={styles.settings}>
            <SheetAction icon="draw-pen" label={t('mail.signature')} onPress={editSignature} />
          </View>
        </FolderSheet>
      )}
    </Header>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  settings: { marginTop: 4, paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.softBorder },
}));
