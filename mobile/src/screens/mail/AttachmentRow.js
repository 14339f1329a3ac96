import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { FileSquare } from '../../files/FileSquare.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Opens a file in the Viewer and an attached mail as a mail; or, with `onRemove`, offers to remove it. */
export function AttachmentRow({ file, onRemove }) {
  const { t } = useTranslation();
  const behaviour = onRemove
    ? {
        trailing: (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.remove', { name: file.name })}
            onPress={onRemove}
          />
        ),
      }
    : { chevron: true, onPress: () => router.push(file.mailId ? `/mail/${file.mailId}` : `/file/${file.id}`) };
  return (
    <Row
      leading={file.mailId ? <IconSquare icon="email-outline" tint="blue" /> : <FileSquare file={file} />}
      title={file.name}
      subtitle={useFormat().bytes(file.size)}
      {...behaviour}
    />
  );
}
