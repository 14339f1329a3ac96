import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { SheetAction } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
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
    <View style={styles.header}>
      <Touchable
        label={t('mail.changeFolder', { name: folder.title })}
        onPress={() => setChoosing(true)}
        style={styles.folder}
      >
        <View style={styles.title}>
          <Text variant="title" numberOfLines={1} style={styles.name}>
            {folder.title}
          </Text>
          <Icon name="menu-down" />
        </View>
        {folder.unread > 0 && (
          <Text variant="meta" tone="secondary">
            {t('mail.unreadCount', { count: folder.unread })}
          </Text>
        )}
      </Touchable>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 58,
    paddingLeft: space.sheet,
    paddingRight: 5,
  },
  folder: { flexShrink: 1, justifyContent: 'center', minHeight: size.touch },
  title: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
  settings: { marginTop: 4, paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.softBorder },
}));
