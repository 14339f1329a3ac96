import { fileKindOf } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner.js';
import { IconSquare } from '../components/Icon.js';
import { Sheet, SheetAction } from '../components/Sheet.js';
import { useFormat } from '../i18n/useFormat.js';
import { useOnline } from '../session/context.js';
import { FolderView } from './FolderView.js';
import { Progress } from './Progress.js';
import { useAttachSources } from './useCanAttach.js';
import { useFolder } from './useFolder.js';
import { useUpload } from './useUpload.js';

function StorageSheet({ imagesOnly, onPick, onClose }) {
  const { t } = useTranslation();
  const folder = useFolder();
  const canChoose = (file) => file.size <= limits.viewedFileBytes && (!imagesOnly || fileKindOf(file) === 'image');
  return (
    <Sheet tall title={t('files.fromStorage')} onClose={onClose}>
      <FolderView folder={folder} canChoose={canChoose} onChoose={onPick} />
    </Sheet>
  );
}

/** Lets a person choose a file from Files or from the phone, as policy allows. It closes, then gives the FileItem. */
export function AttachSheet({ imagesOnly, onPick, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const sources = useAttachSources();
  const [browsing, setBrowsing] = useState(false);

  function pick(file) {
    onClose();
    onPick(file);
  }
  const upload = useUpload({ imagesOnly, onUploaded: pick });

  if (browsing || !sources.phone) return <StorageSheet imagesOnly={imagesOnly} onPick={pick} onClose={onClose} />;
  if (upload.sending) {
    return (
      <Sheet title={t('files.uploading')} hint={upload.sending.name} onClose={onClose}>
        <Progress value={upload.progress} label={t('files.uploading')} />
        <SheetAction icon="close" label={t('common.cancel')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t(imagesOnly ? 'files.attachImage' : 'files.attach')} onClose={onClose}>
      {upload.failure && <Banner kind="error" icon="alert-circle-outline" message={upload.failure} />}
      {sources.storage && (
        <SheetAction
          leading={<IconSquare icon="folder-outline" tint="orange" />}
          label={t('files.fromStorage')}
          hint={t('files.fromStorageHint')}
          onPress={() => setBrowsing(true)}
        />
      )}
      <SheetAction
        leading={<IconSquare icon="cellphone" tint="blue" />}
        label={t('files.fromPhone')}
        hint={t('files.fromPhoneHint', { limit: format.bytes(limits.uploadBytes) })}
        disabled={!online}
        onPress={upload.start}
      />
    </Sheet>
  );
}
